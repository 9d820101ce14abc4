import { findRegion } from '../../src/modules/campsites/regions.js';

/** Typical combinations of attributes. `sparse` resembles the many incomplete GoCamping records. */
const PROFILES = {
  family: {
    floorTypes: ['gravel', 'deck'],
    amenities: ['power', 'toilet', 'shower', 'sink', 'store', 'wifi'],
    tagline: '아이와 함께 머물기 좋은 넉넉한 사이트',
    description:
      '사이트 간격이 넓고 온수가 24시간 나와요. 매점에서 장작과 얼음을 살 수 있고, 밤 10시부터는 매너 타임이에요. 입실은 오후 2시, 퇴실은 오전 11시예요.',
    isBookable: true,
  },
  pets: {
    floorTypes: ['grass'],
    amenities: ['power', 'toilet', 'shower', 'sink', 'pets'],
    tagline: '반려견과 마음껏 뛰노는 잔디 마당',
    isBookable: true,
  },
  simple: { floorTypes: ['deck', 'soil'], amenities: ['toilet', 'sink'], isBookable: true },
  shore: { floorTypes: ['sand'], amenities: ['power', 'toilet', 'shower'], isBookable: true },
  outdoor: {
    floorTypes: ['soil'],
    amenities: ['pets'],
    isOutdoor: true,
    description: '예약 없이 선착순으로 이용해요. 마실 물은 미리 준비해 주세요.',
  },
  sparse: {},
};

const SAMPLE_PHOTOS = ['meadow', 'campfire', 'riverbank'].map(
  (photoName) => `/dev/sample-sites/photos/${photoName}.svg`,
);

// Columns: name, address, lat, lng, location type, profile, other fields.
// prettier-ignore
const ROWS = [
  ['물안개 강변 캠핑장', '경기도 양평군 단월면', 37.54, 127.67, 'river', 'family', { photos: SAMPLE_PHOTOS }],
  ['솔바람 언덕 야영장', '경기도 포천시 이동면', 38.04, 127.37, 'mountain', 'pets'],
  ['자갈여울 노지', '경기도 연천군 전곡읍', 38.01, 127.07, 'river', 'outdoor'],
  ['갯바람 노을 캠프', '경기도 화성시 서신면', 37.16, 126.71, 'beach', 'shore'],
  ['도토리숲 가족 캠핑장', '경기도 용인시 원삼면', 37.16, 127.31, 'forest', 'family', { openingDayOffset: 7 }],
  ['별헤는 밤 프라이빗 글램핑 앤 카라반 키즈 수영장 오토캠핑 리조트', '경기도 남양주시 수동면', 37.72, 127.3, 'valley', 'family'],
  ['느티나무 농원', '경기도 파주시 적성면', 37.95, 126.92, null, 'sparse'],
  ['은모래 둔치', '경기도 여주시 강천면', 37.25, 127.7, 'river', 'outdoor', { floorTypes: ['sand'] }],
  ['달빛마루 도심 캠핑장', '서울특별시 마포구 상암동', 37.574, 126.878, 'city', 'family', { openingDayOffset: 1 }],
  ['까치골 숲속 야영장', '서울특별시 노원구 상계동', 37.675, 127.075, 'forest', 'simple'],
  ['갈매기섬 캠프', '인천광역시 강화군 화도면', 37.62, 126.42, 'island', 'pets'],
  ['소금꽃 해변 노지', '인천광역시 옹진군 영흥면', 37.26, 126.46, 'beach', 'outdoor', { amenities: ['toilet', 'pets'] }],
  ['파도소리 솔밭 캠핑장', '강원특별자치도 양양군 현남면', 37.96, 128.75, 'beach', 'shore'],
  ['자작나무 쉼터', '강원특별자치도 인제군 인제읍', 38.0, 128.22, 'forest', 'family'],
  ['눈꽃 고원 캠프', '강원특별자치도 평창군 대관령면', 37.68, 128.69, 'mountain', 'family', { isClosed: true, closureDayCount: 45 }],
  ['물빛 호반 캠핑장', '강원특별자치도 춘천시 서면', 37.9, 127.68, 'lake', 'pets', { openingDayOffset: -5 }],
  ['굽이강 자갈밭', '강원특별자치도 홍천군 서면', 37.69, 127.62, 'river', 'outdoor', { floorTypes: ['gravel'] }],
  ['이끼계곡 야영장', '강원특별자치도 영월군 무릉도원면', 37.35, 128.27, 'valley', 'simple'],
  ['바람재 별마당', '강원특별자치도 정선군 신동읍', 37.23, 128.65, 'mountain', 'outdoor', { amenities: [] }],
  ['등대마을 캠핑장', '강원특별자치도 삼척시 근덕면', 37.31, 129.26, 'beach', 'family'],
  ['잔물결 호수 캠프', '충청북도 충주시 동량면', 37.01, 128.02, 'lake', 'family'],
  ['너럭바위 계곡 캠핑장', '충청북도 괴산군 청천면', 36.67, 127.8, 'valley', 'pets'],
  ['구름다리 야영장', '충청북도 단양군 단성면', 36.9, 128.31, 'mountain', 'sparse', { isClosed: true }],
  ['조개구름 오토캠핑장', '충청남도 보령시 웅천읍', 36.23, 126.56, 'beach', 'shore'],
  ['밤나무골 캠프', '충청남도 공주시 정안면', 36.6, 127.1, 'forest', 'family', { reservationUrl: 'http://booking.example/chestnut-grove' }],
  ['비단강 모래톱', '충청남도 금산군 부리면', 36.07, 127.58, 'river', 'outdoor'],
  ['반딧불 호숫가 캠핑장', '대전광역시 대덕구 미호동', 36.46, 127.47, 'lake', 'family'],
  ['두물머리 들녘 캠프', '세종특별자치시 연동면 합강리', 36.52, 127.34, 'city', 'pets'],
  ['아홉굽이 계곡 야영장', '전북특별자치도 무주군 설천면', 35.9, 127.77, 'valley', 'family'],
  ['붉은노을 해변 캠프', '전북특별자치도 부안군 변산면', 35.65, 126.53, 'beach', 'shore'],
  ['철쭉능선 쉼터', '전북특별자치도 남원시 운봉읍', 35.43, 127.55, null, 'sparse'],
  ['대숲바람 캠핑장', '전라남도 담양군 금성면', 35.36, 127.03, 'forest', 'family'],
  ['동백섬 바다 캠프', '전라남도 여수시 돌산읍', 34.65, 127.76, 'island', 'family', { openingDayOffset: 30 }],
  ['땅끝 솔숲 야영장', '전라남도 해남군 송지면', 34.36, 126.55, 'beach', 'simple'],
  ['은어마을 강변', '전라남도 곡성군 오곡면', 35.24, 127.36, 'river', 'outdoor'],
  ['빛고을 숲 캠핑장', '광주광역시 북구 오룡동', 35.23, 126.86, 'city', 'simple'],
  ['해오름 몽돌 캠프', '경상북도 영덕군 병곡면', 36.59, 129.39, 'beach', 'family'],
  ['사과꽃 농원 캠핑장', '경상북도 청송군 부남면', 36.33, 129.08, 'mountain', 'pets'],
  ['천년숲 오토캠핑장', '경상북도 경주시 산내면', 35.76, 129.05, 'forest', 'family'],
  ['옛고개 야영장', '경상북도 문경시 가은읍', 36.66, 128.03, 'valley', 'sparse'],
  ['깍새바위 섬 야영지', '경상북도 울릉군 북면', 37.52, 130.87, 'island', 'outdoor'],
  ['다랭이 바다 캠핑장', '경상남도 남해군 남면', 34.76, 127.89, 'island', 'pets'],
  ['몽돌소리 캠프', '경상남도 거제시 동부면', 34.79, 128.63, 'beach', 'family'],
  ['얼음골 물소리 야영장', '경상남도 밀양시 산내면', 35.58, 128.95, 'valley', 'family'],
  ['억새평원 별빛 캠프', '경상남도 합천군 가회면', 35.48, 128.0, 'mountain', 'simple'],
  ['단풍골 캠핑장', '대구광역시 동구 용수동', 35.99, 128.69, 'mountain', 'family'],
  ['고래등 언덕 캠프', '울산광역시 울주군 서생면', 35.38, 129.32, 'beach', 'pets'],
  ['갈대나루 캠핑장', '부산광역시 사상구 삼락동', 35.17, 128.97, 'city', 'family'],
  ['오름 아래 캠프', '제주특별자치도 제주시 구좌읍', 33.47, 126.78, 'island', 'pets'],
  ['귤꽃향기 야영장', '제주특별자치도 서귀포시 남원읍', 33.31, 126.66, 'forest', 'family'],
  ['쪽빛 모래 해변', '제주특별자치도 제주시 한림읍', 33.38, 126.25, 'beach', 'outdoor', { floorTypes: ['sand', 'grass'] }],
  ['산그늘 저수지', '경기도 안성시 금광면', 36.99, 127.33, 'lake', 'outdoor'],
  ['두루미 들판 캠핑장', '강원특별자치도 철원군 동송읍', 38.19, 127.25, null, 'simple'],
  ['메밀꽃 쉼터', '강원특별자치도 횡성군 둔내면', 37.51, 128.22, null, 'sparse'],
];

/** Invented campsites at plausible places in every region. */
export const REGIONAL_CAMPSITES = ROWS.map(
  ([name, address, lat, lng, locationType, profileName, otherFields]) => {
    const [regionName, district] = address.split(' ');
    const { isBookable, ...profileFields } = PROFILES[profileName];
    return {
      name,
      address,
      region: findRegion(regionName),
      district,
      lat,
      lng,
      locationTypes: locationType ? [locationType] : [],
      reservationUrl: isBookable ? `https://booking.example/${encodeURIComponent(name)}` : null,
      ...profileFields,
      ...otherFields,
    };
  },
);
