import * as Location from 'expo-location';
import round from 'lodash/round';
import { baseApi } from './baseApi';

const MAX_POSITION_AGE_MS = 10 * 60_000;
/** About 100 m: enough for distances, and no more than the server needs to know. */
const COORDINATE_DECIMAL_COUNT = 3;

async function readUserLocation() {
  try {
    const permission = await Location.getForegroundPermissionsAsync();
    if (!permission.granted) return { status: permission.status, position: null };

    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        mayShowUserSettingsDialog: false,
      }));
    const lat = round(coords.latitude, COORDINATE_DECIMAL_COUNT);
    const lng = round(coords.longitude, COORDINATE_DECIMAL_COUNT);
    return { status: 'granted', position: { lat, lng } };
  } catch {
    return { status: 'unavailable', position: null };
  }
}

/** The device's position, cached like server data so that all screens share one reading. */
const locationApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getUserLocation: build.query({ queryFn: async () => ({ data: await readUserLocation() }) }),
  }),
});

export const { useGetUserLocationQuery } = locationApi;
