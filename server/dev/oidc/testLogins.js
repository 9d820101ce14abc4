export const TEST_LOGINS = [
  { accountId: 'member-1', label: 'Test member 1', role: 'member' },
  { accountId: 'member-2', label: 'Test member 2', role: 'member' },
  { accountId: 'moderator', label: 'Test moderator', role: 'moderator' },
];
