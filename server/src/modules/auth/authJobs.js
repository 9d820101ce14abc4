export function createAuthJobs({ authService }) {
  return [
    {
      name: 'delete_expired_sessions',
      schedule: '23 19 * * *',
      runJob: () => authService.deleteExpiredSessions(),
    },
  ];
}
