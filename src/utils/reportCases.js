const DISMISS = { decision: 'dismiss', labelKey: 'dismiss' };
const RESTORE = { decision: 'restore', labelKey: 'restore' };
const HIDE = { decision: 'hide', labelKey: 'hide' };
const KEEP_HIDDEN = { decision: 'hide', labelKey: 'keepHidden' };

/**
 * Returns the decisions that a moderator can take on the case.
 * @param {import('../services/apiTypes').ReportCase} reportCase
 */
export function listDecisions({ status, content }) {
  if (!content) return status === 'open' ? [DISMISS] : [];
  if (status === 'hidden') return [RESTORE];
  if (status === 'closed') return [HIDE];
  return content.isHidden ? [RESTORE, KEEP_HIDDEN] : [DISMISS, HIDE];
}

/** Returns the arguments of `navigate` for the target's room or post, or null when it has none. */
export function getTargetRoute({ targetType, content }) {
  if (!content || content.post?.isHidden) return null;
  return targetType === 'chat'
    ? ['Chat', { campsiteId: content.campsite.id }]
    : ['PostDetail', { postId: content.post.id }];
}
