import { round } from 'lodash-es';
import { ApiError } from '../../errors.js';
import { createAsyncCache } from '../../utils/asyncCache.js';
import { encodeJson } from '../../utils/encodedJson.js';
import { MAP_LAYERS } from './mapLayers.js';
import {
  listMatchingIndexes,
  listRemainingEpochHours,
  sampleMarkers,
  summarizeMarkers,
} from './markerWeather.js';

/** About one metre. */
const COORDINATE_DECIMAL_COUNT = 5;
const MAX_BODY_CACHE_BYTES = 64 * 1024 * 1024;
const MAX_CACHED_BODY_COUNT = 1000;
const MAX_CACHED_DAY_COUNT = 8;

/** Each method resolves to the result of `encodeJson`, cached by the versions of its inputs. */
export function createMarkerProvider({ clock, campsiteService, gridReader }) {
  const markersCache = createAsyncCache({ max: 1 });
  const summariesCache = createAsyncCache({ max: MAX_CACHED_DAY_COUNT });
  const bodyCache = createAsyncCache({
    max: MAX_CACHED_BODY_COUNT,
    maxSize: MAX_BODY_CACHE_BYTES,
    sizeCalculation: ({ json, gzippedJson }) => json.length + gzippedJson.length,
  });

  function getEncodedBody(keyParts, createBody) {
    return bodyCache.getValue(keyParts.join('/'), async () => encodeJson(await createBody()));
  }

  function getMarkers(catalogueVersion) {
    return markersCache.getValue(catalogueVersion, async () => {
      const locations = await campsiteService.listCampsiteLocations();
      return locations.map((location) => ({
        ...location,
        lat: round(location.lat, COORDINATE_DECIMAL_COUNT),
        lng: round(location.lng, COORDINATE_DECIMAL_COUNT),
      }));
    });
  }

  async function getVersions() {
    const [catalogueVersion, { version }] = await Promise.all([
      campsiteService.getCatalogueVersion(),
      gridReader.getGridVersion(),
    ]);
    return { catalogueVersion, gridVersion: version };
  }

  function getSummaries(catalogueVersion, gridVersion, epochHours) {
    const key = [catalogueVersion, gridVersion, epochHours[0]].join('/');
    return summariesCache.getValue(key, async () => {
      const hourlyFields = await Promise.all(
        epochHours.map((epochHour) => gridReader.getFields(gridVersion, epochHour)),
      );
      return summarizeMarkers(hourlyFields, await getMarkers(catalogueVersion));
    });
  }

  return {
    async getMarkerList() {
      const catalogueVersion = await campsiteService.getCatalogueVersion();
      return getEncodedBody(['markers', catalogueVersion], async () => ({
        catalogueVersion,
        items: await getMarkers(catalogueVersion),
      }));
    },

    async getMarkerValues({ layer, epochHour }) {
      const { catalogueVersion, gridVersion } = await getVersions();
      const keyParts = ['values', catalogueVersion, gridVersion, layer, epochHour];
      return getEncodedBody(keyParts, async () => {
        const fields = await gridReader.getFields(gridVersion, epochHour);
        const markers = await getMarkers(catalogueVersion);
        // JSON.stringify writes a missing value, NaN, as null.
        const values = sampleMarkers(fields[MAP_LAYERS[layer].fieldName], markers);
        return { catalogueVersion, layer, values };
      });
    },

    async getMarkerMatches({ date, maxWindGust, maxPrecipMm }) {
      const epochHours = listRemainingEpochHours(date, clock.getCurrentTime());
      if (epochHours.length === 0) {
        throw new ApiError('invalid_request', `date must not be in the past, received ${date}`);
      }
      const { catalogueVersion, gridVersion } = await getVersions();
      const keyParts = ['matches', catalogueVersion, gridVersion, epochHours[0]];
      return getEncodedBody([...keyParts, maxWindGust, maxPrecipMm], async () => {
        const summaries = await getSummaries(catalogueVersion, gridVersion, epochHours);
        const markerIndexes = listMatchingIndexes(summaries, { maxWindGust, maxPrecipMm });
        return { catalogueVersion, markerIndexes };
      });
    },
  };
}
