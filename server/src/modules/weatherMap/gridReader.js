import { takeWhile } from 'lodash-es';
import { ApiError } from '../../errors.js';
import { createAsyncCache } from '../../utils/asyncCache.js';
import * as gridQueries from './gridQueries.js';
import { getEpochHour, parseFields } from './weatherGrid.js';

const TIMELINE_HOUR_COUNT = 72;
const MAX_CACHED_HOUR_COUNT = 200;

/** Reads the stored grid. Each method throws `weather_unavailable` when its data is missing. */
export function createGridReader({ database, clock }) {
  const fieldsCache = createAsyncCache({ max: MAX_CACHED_HOUR_COUNT });

  /** Returns `{ version, fetchedAt }`. */
  async function getGridVersion() {
    const gridVersion = await gridQueries.findGridVersion(database);
    if (!gridVersion) throw new ApiError('weather_unavailable', 'The weather grid is empty');
    return gridVersion;
  }

  function createMissingHourError(epochHour) {
    return new ApiError('weather_unavailable', `The weather grid has no epochHour ${epochHour}`);
  }

  return {
    getGridVersion,

    async getMapForecast() {
      const firstEpochHour = getEpochHour(clock.getCurrentTime());
      const [gridVersion, epochHours] = await Promise.all([
        getGridVersion(),
        gridQueries.listEpochHoursFrom(database, firstEpochHour, TIMELINE_HOUR_COUNT),
      ]);
      const consecutiveHours = takeWhile(
        epochHours,
        (epochHour, index) => epochHour === firstEpochHour + index,
      );
      if (consecutiveHours.length === 0) throw createMissingHourError(firstEpochHour);
      return { ...gridVersion, firstEpochHour, hourCount: consecutiveHours.length };
    },

    /** `version` must be the current one; it keys the cache. */
    getFields(version, epochHour) {
      return fieldsCache.getValue(`${version}/${epochHour}`, async () => {
        const [gridHour] = await gridQueries.listGridHours(database, [epochHour]);
        if (!gridHour) throw createMissingHourError(epochHour);
        return parseFields(gridHour.fields);
      });
    },
  };
}
