import { randomUUID } from 'node:crypto';

export function createTestMember(fields) {
  return {
    id: randomUUID(),
    nickname: 'pinecone',
    role: 'member',
    hasAcceptedRules: true,
    isSuspended: false,
    vacancyAlertsOn: true,
    openingAlertsOn: true,
    nightAlertsOn: false,
    createdAt: '2027-01-01T00:00:00.000Z',
    ...fields,
  };
}

export function createTestCampsite(fields) {
  return {
    id: randomUUID(),
    name: 'Cloud Ridge',
    region: 'gangwon',
    district: '강릉시',
    romanizedDistrict: 'Gangneung',
    address: '강원특별자치도 강릉시 왕산면 1',
    lat: 37.62,
    lng: 128.74,
    locationTypes: ['mountain'],
    floorTypes: ['deck'],
    amenities: ['power', 'toilet'],
    isOutdoor: false,
    isClosed: false,
    closedUntil: null,
    tagline: null,
    description: null,
    phone: null,
    photos: [],
    socialLinks: [],
    reservationUrl: 'https://booking.example/cloud-ridge',
    reservationOpensAt: null,
    updatedAt: '2027-05-01T00:00:00.000Z',
    ...fields,
  };
}
