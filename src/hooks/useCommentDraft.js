import { useSelector } from 'react-redux';
import { createId } from '../utils/ids';
import { useDraft } from './useDraft';

const EMPTY_DRAFT = { text: '', parent: null };

/**
 * The member's unsent comment on a post, as `{ text, parent, idempotencyKey }`. Every change gets
 * a new key, so only the retry of an identical comment is treated as a duplicate.
 */
export function useCommentDraft(postId) {
  const { getDraft, saveDraft, clearDraft } = useDraft(`comment:${postId}`);
  const draft = useSelector(getDraft) ?? EMPTY_DRAFT;

  function updateDraft(changes) {
    const newDraft = { ...draft, ...changes, idempotencyKey: createId() };
    if (newDraft.text || newDraft.parent) saveDraft(newDraft);
    else clearDraft();
  }

  /** Keeps text that was changed during the request. */
  function discardSentDraft(sentDraft) {
    if (getDraft()?.text === sentDraft.text) clearDraft();
  }

  return { draft, updateDraft, discardSentDraft };
}
