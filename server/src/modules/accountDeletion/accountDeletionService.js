import { addDuration } from '../../utils/seoulTime.js';

/** A request or job that read the user just before the deletion can still reference its row. */
const PURGE_DELAY_HOURS = 24;

export function createAccountDeletionService({
  database,
  clock,
  userService,
  authService,
  alertService,
  chatService,
  postService,
  commentService,
  photoService,
}) {
  return {
    /** Revoking the sessions also deletes their push tokens and closes their sockets. */
    async deleteAccount(userId, { deleteContent }) {
      await database.transaction(async (transaction) => {
        await alertService.cancelUserAlerts(transaction, userId);
        if (deleteContent) {
          await postService.deleteUserContent(transaction, userId);
          await commentService.deleteUserContent(transaction, userId);
          await chatService.deleteUserContent(transaction, userId);
        }
        await authService.revokeUserSessions(transaction, userId);
        // Last, because other transactions lock an alert, a post or a room before the user's row.
        await userService.markUserDeleted(transaction, userId);
      });
      if (deleteContent) await photoService.deleteDetachedPhotos();
    },

    /** Foreign keys delete a purged user's private data and detach their public content. */
    purgeDeletedAccounts() {
      const cutoffTime = addDuration(clock.getCurrentTime(), { hours: -PURGE_DELAY_HOURS });
      return userService.purgeUsersDeletedBefore(cutoffTime);
    },
  };
}
