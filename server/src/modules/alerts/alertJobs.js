export function createAlertJobs() {
  return [];
}
