import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

/**
 * Asks before the screen closes while `hasChanges`. Render a ConfirmDialog with `dialogProps`,
 * and call `skipConfirmation()` before navigating away from a saved form.
 */
export function useDiscardConfirmation(hasChanges) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSkippedRef = useRef(false);
  const [pendingAction, setPendingAction] = useState(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isSkippedRef.current) return navigation.dispatch(action);
    setPendingAction(action);
  });

  function discardChanges() {
    if (pendingAction) navigation.dispatch(pendingAction);
    setPendingAction(null);
  }

  return {
    skipConfirmation() {
      isSkippedRef.current = true;
    },
    dialogProps: {
      isOpen: pendingAction !== null,
      title: t('moderation.discard.title'),
      message: t('moderation.discard.message'),
      confirmLabel: t('moderation.discard.confirm'),
      cancelLabel: t('moderation.discard.cancel'),
      onConfirm: discardChanges,
      onCancel: () => setPendingAction(null),
    },
  };
}
