import { ApiError } from '../../errors.js';

export function assertSignedIn(user) {
  if (!user) throw new ApiError('authentication_required');
}

/** A member has chosen a nickname and accepted the community rules. */
export function assertMember(user) {
  assertSignedIn(user);
  if (!user.nickname || !user.hasAcceptedRules) throw new ApiError('profile_incomplete');
}

/** A suspended member keeps alerts, bookmarks and checklists, but cannot publish or report. */
export function assertCanContribute(user) {
  assertMember(user);
  if (user.isSuspended) throw new ApiError('account_suspended');
}

export function assertModerator(user) {
  assertCanContribute(user);
  if (user.role !== 'moderator') {
    throw new ApiError('forbidden', `role must be moderator, received ${user.role}`);
  }
}
