import { random } from 'lodash-es';
import { HostBusyError } from '../../adapters/bookingSource/hostLimiter.js';

const CHECK_JOB_NAME = 'check_campsite_vacancy';
/** Lower numbers run first, so a poll cycle never holds up the scheduled jobs, which have 0. */
const CHECK_JOB_PRIORITY = 1;
/** With one fixed delay, a slow host's checks would return together and only four would run. */
const BUSY_HOST_DELAY_RANGE_MS = [5000, 15_000];

/** The key replaces a waiting job for the same campsite. A locked job loses it and blocks nothing. */
function createCheckJob(campsiteId) {
  return {
    identifier: CHECK_JOB_NAME,
    payload: { campsiteId },
    jobKey: `${CHECK_JOB_NAME}:${campsiteId}`,
    priority: CHECK_JOB_PRIORITY,
    maxAttempts: 1,
  };
}

export function createAlertJobs({ alertService }) {
  async function enqueueChecks(_payload, { addJobs }) {
    const campsiteIds = await alertService.listDueCampsiteIds();
    if (campsiteIds.length > 0) await addJobs(campsiteIds.map(createCheckJob));
  }

  async function checkCampsite({ campsiteId }, { addJobs }) {
    try {
      await alertService.checkCampsite(campsiteId);
    } catch (error) {
      if (!(error instanceof HostBusyError)) throw error;
      // The queue runs on the system time, not on the injected clock.
      const runAt = new Date(Date.now() + random(...BUSY_HOST_DELAY_RANGE_MS));
      await addJobs([{ ...createCheckJob(campsiteId), runAt }]);
    }
  }

  return [
    // A campsite is due once per 5-minute cycle. The other four runs find only new campsites and
    // the checks that were lost with a process or a database connection.
    { name: 'enqueue_vacancy_checks', schedule: '* * * * *', runJob: enqueueChecks },
    { name: CHECK_JOB_NAME, runJob: checkCampsite },
    {
      name: 'process_due_alerts',
      schedule: '* * * * *',
      runJob: () => alertService.processDueAlerts(),
    },
    {
      name: 'delete_old_notifications',
      schedule: '38 18 * * *',
      runJob: () => alertService.deleteOldNotifications(),
    },
  ];
}
