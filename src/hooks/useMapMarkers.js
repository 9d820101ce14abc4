import { useEffect, useMemo } from 'react';
import { useSelector } from 'react-redux';
import {
  useGetMarkerMatchesQuery,
  useGetMarkerValuesQuery,
  useListMapMarkersQuery,
} from '../services/weatherMapApi';
import { selectStoredCampsites } from '../store/campsiteCacheSlice';
import { getHourDate } from '../utils/mapTimeline';
import { CALM_WEATHER_LIMITS, filterMarkers } from '../utils/markerFilters';

const NO_MARKERS = [];

/** The previous hour's or day's data stays while the next loads, so that markers do not blink. */
function getDisplayedData({ isFetching, data, currentData }) {
  return isFetching ? data : currentData;
}

/**
 * Returns the `markers` that pass `filters`, and the `values` of `layer` by `markerIndex`.
 * `values` is undefined without weather, which also suspends `filters.isCalmWeatherOnly`.
 * When the list cannot be loaded, the markers are the campsites stored on the phone.
 */
export function useMapMarkers({ filters, layer, forecast, epochHour }) {
  const listQuery = useListMapMarkersQuery();
  const storedMarkers = useSelector((state) =>
    listQuery.error && !listQuery.data ? selectStoredCampsites(state) : NO_MARKERS,
  );
  const { catalogueVersion, markers: allMarkers } = listQuery.data ?? { markers: storedMarkers };
  const hasWeather = Boolean(forecast && catalogueVersion);
  const isWeatherFiltered = hasWeather && Boolean(filters.isCalmWeatherOnly);
  const versions = [catalogueVersion, forecast?.version, forecast?.firstEpochHour];

  const valuesQuery = useGetMarkerValuesQuery(
    { versions, layer, epochHour },
    { skip: !hasWeather },
  );
  const matchesQuery = useGetMarkerMatchesQuery(
    { versions, date: hasWeather && getHourDate(epochHour), ...CALM_WEATHER_LIMITS },
    { skip: !isWeatherFiltered },
  );

  // Both responses refer to markers by index, so they apply only to the list of their version.
  const [markerValues, markerMatches] = [valuesQuery, matchesQuery]
    .map(getDisplayedData)
    .map((data) => (data?.catalogueVersion === catalogueVersion ? data : undefined));
  const isListOutdated = [valuesQuery, matchesQuery].some(
    ({ currentData }) => currentData && currentData.catalogueVersion !== catalogueVersion,
  );
  const { refetch: refetchList } = listQuery;
  useEffect(() => {
    if (isListOutdated) refetchList();
  }, [isListOutdated, refetchList]);

  const markers = useMemo(() => {
    if (!isWeatherFiltered) return filterMarkers(allMarkers, filters);
    // Until the matches are known, no campsite is presented as calm.
    const calmMarkers = markerMatches?.markerIndexes.map((index) => allMarkers[index]) ?? [];
    return filterMarkers(calmMarkers, filters);
  }, [allMarkers, filters, isWeatherFiltered, markerMatches]);
  const isComplete = Boolean(listQuery.data) && (!isWeatherFiltered || Boolean(markerMatches));
  // A failed refetch keeps its data, which stays usable unless the catalogue has changed.
  const failedQuery = [listQuery, matchesQuery].find(
    ({ isError, currentData }) => isError && (!currentData || isListOutdated),
  );

  return {
    markers,
    values: markerValues?.layer === layer ? markerValues.values : undefined,
    matchCount: isComplete ? markers.length : undefined,
    hasStoredMarkersOnly: storedMarkers.length > 0,
    error: failedQuery?.error,
    refetch: failedQuery?.refetch,
  };
}
