import { map, times } from 'lodash-es';
import { expect, test } from 'vitest';
import { HostBusyError } from '../../src/adapters/bookingSource/hostLimiter.js';
import { createAlertJobs } from '../../src/modules/alerts/alertJobs.js';

test("spreads the retries of a busy host's checks over several seconds", async () => {
  const alertService = { checkCampsite: () => Promise.reject(new HostBusyError()) };
  const checkJob = createAlertJobs({ alertService }).find(
    ({ name }) => name === 'check_campsite_vacancy',
  );
  const retryJobs = [];
  const addJobs = (jobs) => retryJobs.push(...jobs);

  await Promise.all(times(100, (campsiteId) => checkJob.runJob({ campsiteId }, { addJobs })));

  const runTimes = map(retryJobs, 'runAt');
  expect(runTimes).toHaveLength(100);
  expect(Math.max(...runTimes) - Math.min(...runTimes)).toBeGreaterThan(5000);
});
