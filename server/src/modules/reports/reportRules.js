const AUTO_HIDE_REPORTER_COUNT = 3;

export function shouldAutoHide(targetType, openReporterCount) {
  return targetType === 'chat' && openReporterCount >= AUTO_HIDE_REPORTER_COUNT;
}

/**
 * A member reports a target once, so the same members cannot hide a restored message again.
 * Only a post can be edited after its review, and so be reported again.
 */
export function canRepeatReport(targetType, earlierReport) {
  return targetType === 'post' && earlierReport.status === 'resolved';
}
