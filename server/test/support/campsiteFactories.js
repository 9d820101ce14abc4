import { testServer } from './testServer.js';

export function createTestCampsite(fields = {}) {
  return testServer.campsiteService.createCampsite(testServer.database, {
    name: 'Cloud Ridge',
    region: 'gangwon',
    district: '강릉시',
    address: '강원특별자치도 강릉시 왕산면 1',
    lat: 37.62,
    lng: 128.74,
    reservationUrl: 'https://booking.example/cloud-ridge',
    ...fields,
  });
}
