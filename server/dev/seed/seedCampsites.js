/** Returns the created campsites. Their ids are fixed, so links to them survive a new seed. */
export async function seedCampsites({ database, campsiteService }) {
  const campsite = await campsiteService.createCampsite(database, {
    id: '00000000-0000-4000-8000-000000000001',
    name: 'Cloud Ridge',
    region: 'gangwon',
    district: '강릉시',
    address: 'Wangsan-myeon, Gangneung, Gangwon',
    lat: 37.62,
    lng: 128.74,
    locationTypes: ['mountain'],
    floorTypes: ['deck', 'gravel'],
    amenities: ['power', 'toilet', 'shower', 'store', 'pets', 'wifi'],
    isOutdoor: true,
    reservationUrl: 'https://booking.example/cloud-ridge',
  });
  return [campsite];
}
