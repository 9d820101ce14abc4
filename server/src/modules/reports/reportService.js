import { ApiError } from '../../errors.js';
import { normalizeRequiredText } from '../../utils/text.js';
import * as reportQueries from './reportQueries.js';
import { canRepeatReport, shouldAutoHide } from './reportRules.js';

const NOT_FOUND_CODES = {
  post: 'post_not_found',
  comment: 'comment_not_found',
  chat: 'message_not_found',
};

function toReport({ id, reporterId, reason, status }, { targetType, targetId }) {
  return { id, targetType, targetId, reporterId, reason, status };
}

export function createReportService({ database, clock, postService, commentService, chatService }) {
  const contentServices = { post: postService, comment: commentService, chat: chatService };

  async function getTarget(transaction, targetType, targetId) {
    const targets = await contentServices[targetType].getModerationTargets([targetId], transaction);
    if (!targets.has(targetId)) {
      throw new ApiError(NOT_FOUND_CODES[targetType], `No ${targetType} target has id ${targetId}`);
    }
    return targets.get(targetId);
  }

  async function findOrCreateCase(transaction, targetType, { id: targetId, authorId }) {
    return (
      (await reportQueries.findCase(transaction, { targetType, targetId })) ??
      reportQueries.insertCase(transaction, {
        targetType,
        targetId,
        authorId,
        status: 'open',
        statusChangedAt: clock.getCurrentTime(),
      })
    );
  }

  /** Reopens a closed case. A report of content that a moderator has hidden needs no review. */
  async function addReport(transaction, reportCase, { reporterId, reason }) {
    const currentTime = clock.getCurrentTime();
    if (reportCase.status === 'closed') {
      await reportQueries.updateCaseStatus(transaction, reportCase.id, {
        status: 'open',
        statusChangedAt: currentTime,
      });
    }
    return reportQueries.insertReport(transaction, {
      caseId: reportCase.id,
      reporterId,
      reason: normalizeRequiredText('reason', reason),
      status: reportCase.status === 'hidden' ? 'resolved' : 'open',
      createdAt: currentTime,
    });
  }

  return {
    createReport(reporterId, { targetType, targetId, reason }) {
      return database.transaction(async (transaction) => {
        await reportQueries.lockTarget(transaction, targetId);
        const target = await getTarget(transaction, targetType, targetId);
        if (target.authorId === reporterId) {
          throw new ApiError('forbidden', `Target ${targetId} was written by the reporter`);
        }

        const reportCase = await findOrCreateCase(transaction, targetType, target);
        const caseId = reportCase.id;
        const earlierReport = await reportQueries.findReport(transaction, { caseId, reporterId });
        if (earlierReport && !canRepeatReport(targetType, earlierReport)) {
          return toReport(earlierReport, reportCase);
        }

        const report = await addReport(transaction, reportCase, { reporterId, reason });
        const openReporterCount = await reportQueries.countOpenReporters(transaction, caseId);
        if (!target.isHidden && shouldAutoHide(targetType, openReporterCount)) {
          await contentServices[targetType].setHidden(transaction, targetId, true);
        }
        return toReport(report, reportCase);
      });
    },
  };
}
