import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { useModalRegistration } from '../../context/ModalContext';
import { useScreenBlur } from '../../hooks/useScreenBlur';
import { colors, radii, spacing } from '../../styles/tokens';
import AppText from './AppText';
import Button from './Button';
import ErrorNotice from './ErrorNotice';

/**
 * Asks before an action. `isLoading` and `error` describe the request that `onConfirm` starts.
 * It is drawn above the navigator, so it is cancelled when another screen opens.
 */
export default function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  isDestructive = true,
  isLoading = false,
  error,
}) {
  const { t } = useTranslation();
  useScreenBlur(isOpen, onCancel);
  useModalRegistration(isOpen);

  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  return (
    <Portal>
      <Dialog visible={isOpen} dismissable={!isLoading} onDismiss={onCancel} style={styles.dialog}>
        <ScrollView
          role="alertdialog"
          aria-label={title}
          bounces={false}
          style={styles.scrollView}
          contentContainerStyle={styles.content}
        >
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText color={colors.secondaryText} style={styles.message}>
            {message}
          </AppText>
          <ErrorNotice error={error} />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            isLoading={isLoading}
            onPress={() => onConfirm()}
          />
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            isDisabled={isLoading}
            onPress={() => onCancel()}
          />
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    maxHeight: '90%',
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  // Paper adds a top margin to a dialog's first child.
  scrollView: { marginTop: 0 },
  content: { gap: spacing.sm, padding: spacing.xl },
  message: { marginBottom: spacing.md },
});
