export function createGoCampingRecord(fields) {
  return {
    contentId: '1001',
    facltNm: '솔바람 캠핑장',
    doNm: '경기도',
    sigunguNm: '가평군',
    addr1: '경기도 가평군 북면 솔바람길 1',
    addr2: '',
    mapY: '37.9',
    mapX: '127.5',
    manageSttus: '운영',
    ...fields,
  };
}

export function createGoCampingPage(items) {
  return { response: { header: { resultCode: '0000', resultMsg: 'OK' }, body: { items } } };
}
