const AUTO_HIDE_REPORTER_COUNT = 3;

export function shouldAutoHide(targetType, openReporterCount) {
  return targetType === 'chat' && openReporterCount >= AUTO_HIDE_REPORTER_COUNT;
}

/**
 * A member reports a target once, so the same members cannot hide a restored message again.
 * Only a visible post can be edited after its review, and so be reported again.
 */
export function canRepeatReport(reportCase, earlierReport) {
  const isVisiblePost = reportCase.targetType === 'post' && reportCase.status !== 'hidden';
  return isVisiblePost && earlierReport.status === 'resolved';
}

/** @param {'hide' | 'restore' | 'dismiss'} decision */
export function getReviewedStatus(decision) {
  return decision === 'hide' ? 'hidden' : 'closed';
}
