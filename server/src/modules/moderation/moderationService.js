import { createPage, decodeCursor } from '../../database/pagination.js';
import { ApiError } from '../../errors.js';
import { createActionLog } from './actionLog.js';
import * as moderationQueries from './moderationQueries.js';

export function createModerationService(services) {
  const { database, userService, reportService } = services;
  const { recordAction, listActions } = createActionLog(services);

  return {
    recordAction,
    listActions,

    reviewCase(moderatorId, caseId, { decision, expectedStatus }) {
      return database.transaction(async (transaction) => {
        const review = { moderatorId, decision, expectedStatus };
        const reportCase = await reportService.reviewCase(transaction, caseId, review);
        await recordAction(transaction, {
          kind: decision,
          moderatorId,
          userId: reportCase.authorId,
          targetType: reportCase.targetType,
          targetId: reportCase.targetId,
        });
      });
    },

    async setSuspended(moderatorId, userId, isSuspended) {
      const user = await userService.findUser(userId);
      if (!user?.nickname) throw new ApiError('not_found', `No member has id ${userId}`);
      if (user.isSuspended === isSuspended) return;
      // A suspension disables the role, so one moderator could otherwise lock out all others.
      if (isSuspended && user.role === 'moderator') {
        throw new ApiError('forbidden', `User ${userId} is a moderator; revoke the role first`);
      }

      await database.transaction(async (transaction) => {
        await userService.setSuspended(transaction, userId, isSuspended);
        const kind = isSuspended ? 'suspend' : 'unsuspend';
        await recordAction(transaction, { kind, moderatorId, userId });
      });
    },

    async listSuspendedUsers({ cursor, limit }) {
      const rows = await moderationQueries.listSuspendedUsers(database, {
        sortKey: decodeCursor(cursor, ['timestamp', 'id']),
        limit: limit + 1,
      });
      return createPage(rows, limit, (row) => [row.suspendedAt, row.id]);
    },
  };
}
