import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useProviderSignIn } from '../../hooks/useProviderSignIn';
import { layout } from '../../styles/layout';
import { colors, spacing } from '../../styles/tokens';
import AppText from '../common/AppText';
import BottomFade from '../common/BottomFade';
import Button from '../common/Button';
import ErrorNotice from '../common/ErrorNotice';
import FooterBar from '../common/FooterBar';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';
import Screen from '../common/Screen';
import Landscape from '../illustrations/Landscape';

const BENEFIT_ICONS = {
  alerts: 'notifications-outline',
  community: 'chatbubbles-outline',
  sync: 'bookmark-outline',
};

export default function SignInPrompt({ reason }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  const { startSignIn, isSigningIn, error } = useProviderSignIn();

  return (
    <Screen edges={[]}>
      <ScrollView bounces={false}>
        <View style={{ height: height * 0.38 }}>
          <Landscape scene="mountain" seed="sign-in" />
          <BottomFade />
        </View>
        <View style={layout.scrollContent}>
          <AppText variant="largeTitle" role="heading">
            {t('signIn.title')}
          </AppText>
          <AppText variant="bodyLarge" color={colors.secondaryText} style={styles.reason}>
            {t(`signIn.reasons.${reason}`)}
          </AppText>
          <ListCard>
            {Object.entries(BENEFIT_ICONS).map(([benefit, icon]) => (
              <ListRow key={benefit} icon={icon} title={t(`signIn.benefits.${benefit}`)} />
            ))}
          </ListCard>
        </View>
      </ScrollView>
      <FooterBar>
        <ErrorNotice error={error} />
        <Button label={t('signIn.continue')} isLoading={isSigningIn} onPress={startSignIn} />
        <Button variant="text" label={t('signIn.notNow')} onPress={() => navigation.goBack()} />
      </FooterBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  reason: { marginTop: -spacing.xs, marginBottom: spacing.sm },
});
