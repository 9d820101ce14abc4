import isEmpty from 'lodash/isEmpty';
import { useState } from 'react';
import {
  useCreateCampsiteMutation,
  useEditCampsiteMutation,
  useReplaceBookingFeedsMutation,
} from '../services/campsiteEditorApi';
import { createId } from '../utils/ids';

/**
 * `saveCampsite` creates a campsite when there is no `existingCampsiteId`, and replaces the feeds
 * when it is given `bookingFeeds`. It resolves to the campsite's id, or to null after an error.
 */
export function useSaveCampsite(existingCampsiteId) {
  // A retry repeats the id, so it cannot create a second campsite.
  const [campsiteId] = useState(() => existingCampsiteId ?? createId());
  const [createCampsite] = useCreateCampsiteMutation();
  const [editCampsite] = useEditCampsiteMutation();
  const [replaceBookingFeeds] = useReplaceBookingFeedsMutation();
  const [requestState, setRequestState] = useState({ isSaving: false });

  async function saveCampsite({ campsiteFields, changes, bookingFeeds }) {
    setRequestState({ isSaving: true });
    try {
      if (!existingCampsiteId) {
        await createCampsite({ id: campsiteId, fields: campsiteFields }).unwrap();
      } else if (!isEmpty(changes)) {
        await editCampsite({ campsiteId, changes }).unwrap();
      }
      if (bookingFeeds) await replaceBookingFeeds({ campsiteId, bookingFeeds }).unwrap();
      return campsiteId;
    } catch (error) {
      setRequestState({ isSaving: false, error });
      return null;
    }
  }

  return { saveCampsite, ...requestState };
}
