export const REGIONS = [
  'seoul',
  'gyeonggi',
  'incheon',
  'gangwon',
  'chungbuk',
  'chungnam',
  'daejeon',
  'sejong',
  'jeonbuk',
  'jeonnam',
  'gyeongbuk',
  'gyeongnam',
  'daegu',
  'ulsan',
  'busan',
  'jeju',
];

export const LOCATION_TYPES = [
  'mountain',
  'valley',
  'beach',
  'lake',
  'forest',
  'island',
  'city',
  'river',
];

export const FLOOR_TYPES = ['grass', 'gravel', 'deck', 'sand', 'soil'];

export const AMENITY_ICONS = {
  power: 'flash-outline',
  toilet: 'man-outline',
  shower: 'water-outline',
  sink: 'restaurant-outline',
  store: 'storefront-outline',
  pets: 'paw-outline',
  wifi: 'wifi',
};

export const AMENITIES = Object.keys(AMENITY_ICONS);
