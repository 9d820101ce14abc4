import { requestForegroundPermissionsAsync } from 'expo-location';
import { useGetUserLocationQuery } from '../services/locationApi';

const LOADING_LOCATION = { status: 'loading', position: null };

/**
 * Returns `{ status, position, requestLocation }` without prompting. `status` is 'loading',
 * 'undetermined', 'denied', 'unavailable' (location services are off) or 'granted'.
 */
export function useUserLocation() {
  const { data = LOADING_LOCATION, refetch } = useGetUserLocationQuery(undefined, {
    refetchOnFocus: true,
  });

  /** Shows the system prompt if the platform still allows it. Resolves to `{ status, position }`. */
  async function requestLocation() {
    await requestForegroundPermissionsAsync();
    return refetch().unwrap();
  }

  return { ...data, requestLocation };
}
