import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSignIn } from '../../context/SignInContext';
import { colors, spacing } from '../../styles/tokens';
import AppText from '../common/AppText';
import Button from '../common/Button';
import BannerCard from './BannerCard';

export default function GuestCard() {
  const { t } = useTranslation();
  const { runAsMember } = useSignIn();
  return (
    <BannerCard scene="lake">
      <AppText role="heading" variant="title">
        {t('account.guest.title')}
      </AppText>
      <AppText color={colors.secondaryText}>{t('account.guest.message')}</AppText>
      <Button
        label={t('common.signIn')}
        onPress={() => runAsMember('account')}
        style={styles.button}
      />
    </BannerCard>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.md },
});
