/** The columns that toUser reads. */
export const USER_COLUMNS = [
  'id',
  'nickname',
  'role',
  'rulesAcceptedAt',
  'suspendedAt',
  'vacancyAlertsOn',
  'openingAlertsOn',
  'nightAlertsOn',
  'createdAt',
].map((name) => `users.${name}`);

export function toUser(row) {
  return {
    id: row.id,
    nickname: row.nickname,
    role: row.role,
    hasAcceptedRules: row.rulesAcceptedAt !== null,
    isSuspended: row.suspendedAt !== null,
    vacancyAlertsOn: row.vacancyAlertsOn,
    openingAlertsOn: row.openingAlertsOn,
    nightAlertsOn: row.nightAlertsOn,
    createdAt: row.createdAt,
  };
}
