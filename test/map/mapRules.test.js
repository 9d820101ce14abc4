import sumBy from 'lodash/sumBy';
import times from 'lodash/times';
import { EMPTY_FILTERS } from '../../src/utils/campsiteFilters';
import { createRegion, getZoom } from '../../src/utils/mapRegions';
import { listTimelineDays } from '../../src/utils/mapTimeline';
import { createClusterIndex, listMapItems } from '../../src/utils/markerClustering';
import { filterMarkers } from '../../src/utils/markerFilters';

const TABLET_SIZE = { width: 820, height: 1100 };

function createCentralRegion(zoom) {
  const position = { lat: 36.5, lng: 128 };
  return createRegion({ position, zoom, mapSize: TABLET_SIZE, screenY: TABLET_SIZE.height / 2 });
}

test('derives the zoom from longitudeDelta', () => {
  expect(getZoom({ longitudeDelta: 360 / 2 ** 7 }, 256)).toBe(7);
});

test("derives the zoom from Android's negative longitudeDelta across the antimeridian", () => {
  expect(getZoom({ longitudeDelta: 360 / 2 ** 7 - 360 }, 256)).toBe(7);
});

test('splits the slider at midnight in Seoul', () => {
  const firstEpochHour = Date.parse('2027-05-14T10:00:00+09:00') / 3_600_000;

  expect(listTimelineDays({ firstEpochHour, hourCount: 72 })).toEqual([
    { date: '2027-05-14', stepCount: 14 },
    { date: '2027-05-15', stepCount: 24 },
    { date: '2027-05-16', stepCount: 24 },
    { date: '2027-05-17', stepCount: 9 },
  ]);
});

describe('clustering 10,000 campsites', () => {
  const clusterIndex = createClusterIndex(
    times(10_000, (index) => ({
      id: String(index),
      lat: 35 + 0.03 * Math.floor(index / 100),
      lng: 126.5 + 0.03 * (index % 100),
    })),
  );

  test.each([7, 8, 9, 10, 11, 12, 13])('mounts at most 78 markers at zoom %d', (zoom) => {
    const items = listMapItems(clusterIndex, createCentralRegion(zoom), zoom);

    expect(items.length).toBeGreaterThan(0);
    expect(items.length).toBeLessThanOrEqual(78);
  });

  test('counts every campsite in view', () => {
    const items = listMapItems(clusterIndex, createCentralRegion(8), 8);

    expect(sumBy(items, (item) => item.campsiteCount ?? 1)).toBe(10_000);
  });
});

test.each([
  [{ region: 'jeju' }, false],
  [{ isOutdoor: true }, false],
  [{ locationTypes: ['beach'] }, false],
  [{ locationTypes: ['beach', 'mountain'] }, true],
  [{ floorTypes: ['grass'] }, false],
  [{ floorTypes: ['grass', 'deck'] }, true],
  [{ amenities: ['power'] }, true],
  [{ amenities: ['power', 'wifi'] }, false],
])('the filter %j matches a mountain site with decks and power: %s', (filters, isMatch) => {
  const marker = {
    region: 'gangwon',
    isOutdoor: false,
    locationTypes: ['mountain'],
    floorTypes: ['deck'],
    amenities: ['power'],
  };

  expect(filterMarkers([marker], { ...EMPTY_FILTERS, ...filters }).includes(marker)).toBe(isMatch);
});
