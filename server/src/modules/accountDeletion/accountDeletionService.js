import { addDuration } from '../../utils/seoulTime.js';

/** A request or job that read the user just before the deletion can still reference its row. */
const PURGE_DELAY_HOURS = 24;
/** The purge runs daily, and nothing of an account may remain after 30 days. */
const SUSPENSION_RETENTION_DAYS = 28;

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
    async purgeDeletedAccounts() {
      const currentTime = clock.getCurrentTime();
      await userService.purgeUsersDeletedBefore(
        addDuration(currentTime, { hours: -PURGE_DELAY_HOURS }),
      );
      await userService.deleteRetainedSuspensionsBefore(
        addDuration(currentTime, { days: -SUSPENSION_RETENTION_DAYS }),
      );
    },
  };
}
