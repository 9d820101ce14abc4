export function createInboxJobs({ inboxService }) {
  return [
    {
      name: 'delete_old_inbox_items',
      schedule: '33 18 * * *',
      runJob: () => inboxService.deleteOldItems(),
    },
  ];
}
