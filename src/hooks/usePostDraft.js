import isEqual from 'lodash/isEqual';
import { useCallback, useRef, useState } from 'react';
import { createDraftContent, createSubmission } from '../utils/postDrafts';
import { useDraft } from './useDraft';

/** A new post that is started from a campsite tags it, also when it continues a stored draft. */
function applyPresetCampsite(draft, { id, campsite }) {
  return !id && campsite ? { ...draft, values: { ...draft.values, campsite } } : draft;
}

/**
 * Stores `{ values, attachments, submission? }` for `post` while they differ from its content.
 * `post` is a Post, or `{ kind, topic?, campsite? }` for a new one.
 */
export function usePostDraft(post) {
  const { getDraft, saveDraft, clearDraft } = useDraft(`post:${post.id ?? post.kind}`);
  const [originalContent] = useState(() => createDraftContent(post));
  const [storedDraft] = useState(getDraft);
  const [initialDraft] = useState(() =>
    storedDraft ? applyPresetCampsite(storedDraft, post) : originalContent,
  );
  const draftRef = useRef(initialDraft);

  const updateDraft = useCallback(
    (changes) => {
      const draft = { ...draftRef.current, ...changes };
      if (isEqual(draft, draftRef.current)) return;
      draftRef.current = draft;

      const { submission, ...content } = draft;
      if (isEqual(content, originalContent)) clearDraft();
      else saveDraft(draft);
    },
    [originalContent, clearDraft, saveDraft],
  );

  /** Returns the idempotency key for `postInput`, which the draft keeps for a retry. */
  function recordSubmission(postInput) {
    const submission = createSubmission(postInput, draftRef.current.submission);
    updateDraft({ submission });
    return submission.idempotencyKey;
  }

  return {
    initialDraft,
    isRestored: Boolean(storedDraft),
    updateDraft,
    recordSubmission,
    clearDraft,
  };
}
