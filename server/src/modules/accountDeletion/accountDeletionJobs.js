export function createAccountDeletionJobs() {
  return [];
}
