import { deleteExpiredRateLimits } from '../../database/rateLimiter.js';

export function createSystemJobs({ database }) {
  return [
    {
      name: 'delete_expired_rate_limits',
      schedule: '17 * * * *',
      runJob: () => deleteExpiredRateLimits(database),
    },
  ];
}
