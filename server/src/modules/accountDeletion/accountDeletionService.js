export function createAccountDeletionService() {
  return {};
}
