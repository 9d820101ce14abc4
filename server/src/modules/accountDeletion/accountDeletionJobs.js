export function createAccountDeletionJobs({ accountDeletionService }) {
  return [
    {
      name: 'purge_deleted_accounts',
      schedule: '41 18 * * *',
      runJob: () => accountDeletionService.purgeDeletedAccounts(),
    },
  ];
}
