import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSignIn } from '../../context/SignInContext';
import { spacing } from '../../styles/tokens';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';

const ICONS_BY_STARTER = { wind: 'flag-outline', pitch: 'trail-sign-outline' };

export default function EmptyRoom({ onSelectStarter }) {
  const { t } = useTranslation();
  const { runAsMember } = useSignIn();

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <EmptyState
        isCompact
        scene="forest"
        icon="chatbubbles-outline"
        title={t('chat.empty.title')}
        message={t('chat.empty.message')}
      />
      <View style={styles.starters}>
        {Object.entries(ICONS_BY_STARTER).map(([starter, icon]) => {
          const text = t(`chat.empty.starters.${starter}`);
          return (
            <Button
              key={starter}
              isCompact
              variant="secondary"
              icon={icon}
              label={text}
              onPress={() => runAsMember('chat', () => onSelectStarter(text))}
            />
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingBottom: spacing.lg },
  starters: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
