export function createInboxJobs() {
  return [];
}
