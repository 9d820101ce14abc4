/** Each region's current, former and short names, and its full name romanized. */
export const NAMES_BY_REGION = {
  seoul: ['서울특별시', '서울시', '서울'],
  gyeonggi: ['경기도', '경기', 'Gyeonggi-do'],
  incheon: ['인천광역시', '인천시', '인천'],
  gangwon: ['강원특별자치도', '강원도', '강원', 'Gangwon-do'],
  chungbuk: ['충청북도', '충북', 'Chungcheongbuk-do'],
  chungnam: ['충청남도', '충남', 'Chungcheongnam-do'],
  daejeon: ['대전광역시', '대전시', '대전'],
  sejong: ['세종특별자치시', '세종시', '세종'],
  jeonbuk: ['전북특별자치도', '전라북도', '전북', 'Jeollabuk-do'],
  jeonnam: ['전남광주통합특별시', '전라남도', '광주광역시', '전남', 'Jeollanam-do', 'Gwangju'],
  gyeongbuk: ['경상북도', '경북', 'Gyeongsangbuk-do'],
  gyeongnam: ['경상남도', '경남', 'Gyeongsangnam-do'],
  daegu: ['대구광역시', '대구시', '대구'],
  ulsan: ['울산광역시', '울산시', '울산'],
  busan: ['부산광역시', '부산시', '부산'],
  jeju: ['제주특별자치도', '제주도', '제주', 'Jeju-do'],
};

/** Returns the code of the region called `regionName`, or undefined. */
export function findRegion(regionName) {
  return Object.keys(NAMES_BY_REGION).find((region) =>
    NAMES_BY_REGION[region].includes(regionName),
  );
}
