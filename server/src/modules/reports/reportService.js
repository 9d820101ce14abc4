import { sumBy } from 'lodash-es';
import { createPage, decodeCursor } from '../../database/pagination.js';
import { ApiError } from '../../errors.js';
import { normalizeRequiredText } from '../../utils/text.js';
import * as reportQueries from './reportQueries.js';
import { canRepeatReport, getReviewedStatus, shouldAutoHide } from './reportRules.js';
import { createReportTargets } from './reportTargets.js';

const MAX_REASON_COUNT = 10;

function toReport({ id, reporterId, reason, status }, { targetType, targetId }) {
  return { id, targetType, targetId, reporterId, reason, status };
}

function toReportCase(row, target) {
  return {
    ...row,
    content: target?.content ?? null,
    reportCount: sumBy(row.reasons, 'reportCount'),
    reasons: row.reasons.slice(0, MAX_REASON_COUNT),
  };
}

/** A case groups the reports of one target and holds the outcome of their review. */
export function createReportService(services) {
  const { database, clock } = services;
  const reportTargets = createReportTargets(services);

  async function findOrCreateCase(transaction, { targetType, targetId, authorId }) {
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

  async function lockCase(transaction, caseId) {
    const unlockedCase = await reportQueries.findCase(transaction, { id: caseId });
    if (!unlockedCase) throw new ApiError('not_found', `No report case has id ${caseId}`);
    await reportQueries.lockTarget(transaction, unlockedCase.targetId);
    // The previous holder of the lock may have changed the status.
    return reportQueries.findCase(transaction, { id: caseId });
  }

  /** Reopens a closed case. A report of content that a moderator has hidden needs no review. */
  async function addReport(transaction, reportCase, { reporterId, reason }) {
    const currentTime = clock.getCurrentTime();
    if (reportCase.status === 'closed') {
      await reportQueries.updateCase(transaction, reportCase.id, {
        status: 'open',
        statusChangedAt: currentTime,
        moderatorId: null,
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
    async listCases({ status, cursor, limit }) {
      const sortKey = decodeCursor(cursor, ['timestamp', 'id']);
      const rows = await reportQueries.listCases(database, { status, sortKey, limit: limit + 1 });
      const page = createPage(rows, limit, (row) => [row.statusChangedAt, row.id]);
      const targetsById = await reportTargets.getTargetsById(database, page.items);
      const items = page.items.map((row) => toReportCase(row, targetsById.get(row.targetId)));
      return { ...page, items };
    },

    countOpenCases() {
      return reportQueries.countOpenCases(database);
    },

    createReport(reporterId, { targetType, targetId, reason }) {
      return database.transaction(async (transaction) => {
        await reportQueries.lockTarget(transaction, targetId);
        const { authorId } = await reportTargets.getTarget(transaction, { targetType, targetId });
        if (authorId === reporterId) {
          throw new ApiError('forbidden', `Target ${targetId} was written by the reporter`);
        }

        const reportCase = await findOrCreateCase(transaction, { targetType, targetId, authorId });
        const caseId = reportCase.id;
        const earlierReport = await reportQueries.findReport(transaction, { caseId, reporterId });
        if (earlierReport && !canRepeatReport(reportCase, earlierReport)) {
          return toReport(earlierReport, reportCase);
        }

        const report = await addReport(transaction, reportCase, { reporterId, reason });
        const openReporterCount = await reportQueries.countOpenReporters(transaction, caseId);
        if (shouldAutoHide(targetType, openReporterCount)) {
          await reportTargets.setTargetHidden(transaction, reportCase, true);
        }
        return toReport(report, reportCase);
      });
    },

    /** Resolves the open reports and sets the target's visibility. Returns the case row. */
    async reviewCase(transaction, caseId, { moderatorId, decision, expectedStatus }) {
      const reportCase = await lockCase(transaction, caseId);
      const status = getReviewedStatus(decision);
      if (reportCase.status !== expectedStatus || reportCase.status === status) {
        throw new ApiError('already_reviewed', `The case has status ${reportCase.status}`);
      }

      const statusChangedAt = clock.getCurrentTime();
      await reportTargets.setTargetHidden(transaction, reportCase, status === 'hidden');
      await reportQueries.resolveReports(transaction, caseId);
      await reportQueries.updateCase(transaction, caseId, { status, statusChangedAt, moderatorId });
      return reportCase;
    },
  };
}
