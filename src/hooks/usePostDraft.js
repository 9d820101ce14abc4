import isEqual from 'lodash/isEqual';
import { useCallback, useRef, useState } from 'react';
import { createId } from '../utils/ids';
import { createDraftContent } from '../utils/postDrafts';
import { useDraft } from './useDraft';

/** A new post that is started from a campsite tags it, also when it continues a stored draft. */
function applyPresetCampsite(draft, { id, campsite }) {
  return !id && campsite ? { ...draft, values: { ...draft.values, campsite } } : draft;
}

/**
 * Stores `{ values, attachments, idempotencyKey }` for `post` while they differ from its content.
 * `post` is a Post, or `{ kind, topic?, campsite? }` for a new one.
 */
export function usePostDraft(post) {
  const { getDraft, saveDraft, clearDraft } = useDraft(`post:${post.id ?? post.kind}`);
  const [originalContent] = useState(() => createDraftContent(post));
  const [storedDraft] = useState(getDraft);
  const [initialDraft] = useState(() =>
    storedDraft
      ? applyPresetCampsite(storedDraft, post)
      : { ...originalContent, idempotencyKey: createId() },
  );
  const draftRef = useRef(initialDraft);

  const updateDraft = useCallback(
    (changes) => {
      const draft = { ...draftRef.current, ...changes };
      if (isEqual(draft, draftRef.current)) return;
      draftRef.current = draft;

      const { idempotencyKey, ...content } = draft;
      if (isEqual(content, originalContent)) clearDraft();
      else saveDraft(draft);
    },
    [originalContent, clearDraft, saveDraft],
  );

  return { initialDraft, isRestored: Boolean(storedDraft), updateDraft, clearDraft };
}
