import { useEffect, useEffectEvent, useState } from 'react';
import { isInServiceArea } from '../utils/mapRegions';
import { useUserLocation } from './useUserLocation';

const NEARBY_ZOOM = 11.2;
const PROVINCE_ZOOM = 8.3;

/** Returns 'denied', 'unavailable', 'abroad', or null when there is nothing to explain. */
function getLocationProblem({ status, position }) {
  if (position) return isInServiceArea(position) ? null : 'abroad';
  return ['denied', 'unavailable'].includes(status) ? status : null;
}

/** Centres the map on the user where possible, and otherwise on the country, with a `problem`. */
export function useMapLocation(camera) {
  const { requestLocation, ...location } = useUserLocation();
  const [isLocating, setIsLocating] = useState(false);
  const [hasRequested, setHasRequested] = useState(false);
  const [isProblemDismissed, setIsProblemDismissed] = useState(false);
  const problem = getLocationProblem(location);
  const position = problem ? null : location.position;

  // With an earlier permission, the map opens on the user's province unless they have zoomed in.
  const canShowProvince = Boolean(position) && camera.isReady;
  const showProvince = useEffectEvent(() => {
    if (!hasRequested && camera.zoom < PROVINCE_ZOOM) camera.showPosition(position, PROVINCE_ZOOM);
  });
  useEffect(() => {
    if (canShowProvince) showProvince();
  }, [canShowProvince]);

  async function locateUser() {
    setHasRequested(true);
    setIsLocating(true);
    const newLocation = await requestLocation().finally(() => setIsLocating(false));
    setIsProblemDismissed(false);
    if (newLocation.position && !getLocationProblem(newLocation)) {
      camera.showPosition(newLocation.position, NEARBY_ZOOM);
    } else {
      camera.showCountry();
    }
  }

  return {
    position,
    problem: isProblemDismissed ? null : problem,
    isLocating,
    locateUser,
    dismissProblem: () => setIsProblemDismissed(true),
  };
}
