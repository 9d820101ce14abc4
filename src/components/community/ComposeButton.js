import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOpenCompose } from '../../hooks/useOpenCompose';
import { colors, spacing } from '../../styles/tokens';
import Button from '../common/Button';

/** The bottom padding that lets the last row of a list scroll clear of the button. */
export const COMPOSE_BUTTON_INSET = 84;

/** Floats over a list. Its props are the params of the compose screen. */
export default function ComposeButton(composeParams) {
  const { t } = useTranslation();
  const openCompose = useOpenCompose();
  return (
    <Button
      icon="create-outline"
      label={t('community.write')}
      onPress={() => openCompose(composeParams)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.lg,
    boxShadow: `0 6px 20px ${colors.backdrop}`,
  },
});
