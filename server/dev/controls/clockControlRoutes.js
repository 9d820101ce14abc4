import { Router } from 'express';
import { DateTime } from 'luxon';
import { ApiError } from '../../src/errors.js';
import { SEOUL_TIME_ZONE } from '../../src/utils/seoulTime.js';

export function createClockControlRouter({ clock }) {
  const router = Router();

  router.get('/clock', (_request, response) => {
    response.json({ currentTime: clock.getCurrentTime() });
  });

  router.put('/clock', (request, response) => {
    const { currentTime } = request.body ?? {};
    const dateTime = DateTime.fromISO(String(currentTime), { zone: SEOUL_TIME_ZONE });
    if (!dateTime.isValid) {
      throw new ApiError(
        'invalid_request',
        `currentTime must be ISO 8601, received ${currentTime}`,
      );
    }
    clock.setCurrentTime(dateTime.toJSDate());
    response.json({ currentTime: clock.getCurrentTime() });
  });

  return router;
}
