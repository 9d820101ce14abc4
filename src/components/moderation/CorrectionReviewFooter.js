import isEmpty from 'lodash/isEmpty';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSnackbar } from '../../context/SnackbarContext';
import { useReviewCorrectionMutation } from '../../services/correctionsApi';
import { layout } from '../../styles/layout';
import Button from '../common/Button';
import ConfirmDialog from '../common/ConfirmDialog';
import ErrorNotice from '../common/ErrorNotice';

/** Sends the review. It asks first when the review leaves the campsite unchanged. */
export default function CorrectionReviewFooter({
  correction,
  campsiteForm,
  reviewNote,
  isDisabled,
  onReviewed,
}) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [reviewCorrection, { error, isLoading, originalArgs }] = useReviewCorrectionMutation();
  const [confirmation, setConfirmation] = useState({ isOpen: false, status: 'rejected' });
  const isPending = correction.status === 'pending';
  const sendingStatus = isLoading ? originalArgs.status : null;

  function closeConfirmation() {
    setConfirmation({ ...confirmation, isOpen: false });
  }

  async function sendReview(status, changes) {
    closeConfirmation();
    const correctionId = correction.id;
    const result = await reviewCorrection({ correctionId, status, changes, reviewNote });
    if (result.error) return;
    showSnackbar(t(`moderation.corrections.${status}.done`));
    onReviewed();
  }

  function applyChanges({ changes }) {
    if (isEmpty(changes)) setConfirmation({ isOpen: true, status: 'accepted' });
    else sendReview('accepted', changes);
  }

  return (
    <>
      <ErrorNotice error={isPending ? error : { code: 'already_reviewed' }} />
      <View style={layout.row}>
        <Button
          variant="danger"
          label={t('moderation.corrections.reject')}
          isDisabled={isDisabled || !isPending || sendingStatus === 'accepted'}
          isLoading={sendingStatus === 'rejected'}
          onPress={() => setConfirmation({ isOpen: true, status: 'rejected' })}
          style={layout.fill}
        />
        <Button
          label={t('moderation.corrections.apply')}
          isDisabled={isDisabled || !isPending || sendingStatus === 'rejected'}
          isLoading={sendingStatus === 'accepted'}
          onPress={campsiteForm.createSubmitHandler(applyChanges)}
          style={layout.fill}
        />
      </View>
      <ConfirmDialog
        isOpen={confirmation.isOpen}
        isDestructive={confirmation.status === 'rejected'}
        title={t(`moderation.corrections.${confirmation.status}.title`)}
        message={t(`moderation.corrections.${confirmation.status}.message`)}
        confirmLabel={t(`moderation.corrections.${confirmation.status}.confirm`)}
        onConfirm={() => sendReview(confirmation.status)}
        onCancel={closeConfirmation}
      />
    </>
  );
}
