import { describe, expect, test } from 'vitest';
import { parseGoCampingFile } from '../../src/modules/campsites/goCampingFile.js';
import { convertGoCampingRecord } from '../../src/modules/campsites/goCampingRecord.js';
import { createGoCampingPage, createGoCampingRecord } from '../support/goCampingFactories.js';

describe('parseGoCampingFile', () => {
  const record = createGoCampingRecord();

  test.each([
    ['a bare array', [record], [record]],
    ['a page', createGoCampingPage({ item: [record] }), [record]],
    ['a page whose only item is not in an array', createGoCampingPage({ item: record }), [record]],
    ['an empty page', createGoCampingPage(''), []],
  ])('reads %s', (_description, document, expectedRecords) => {
    expect(parseGoCampingFile(JSON.stringify(document))).toEqual(expectedRecords);
  });

  test.each([
    ['<a><returnAuthMsg>KEY_EXPIRED</returnAuthMsg></a>', 'error response (KEY_EXPIRED)'],
    ['{"resultCode":"10","resultMsg":"BAD_PARAMETER"}', 'resultCode 10, BAD_PARAMETER'],
    ['{"response":{"header":{"resultCode":"22","resultMsg":"QUOTA"}}}', 'resultCode 22, QUOTA'],
    ['<?xml version="1.0"?><response/>', '_type=json'],
    ['contentId,facltNm\n1,솔바람', 'not valid JSON'],
    ['[{"contentId":"1"', 'not valid JSON'],
    ['null', 'neither an array nor a page'],
    ['[{}, 7]', 'index 1 is not an object'],
    ['[{"id":1,"name":"솔바람"}]', 'not a GoCamping list'],
  ])('refuses %j', (text, expectedMessage) => {
    expect(() => parseGoCampingFile(text)).toThrow(expectedMessage);
  });
});

describe('convertGoCampingRecord', () => {
  // prettier-ignore
  test.each([
    [{ mapY: '37.25', mapX: '128.5' }, { lat: 37.25, lng: 128.5 }],
    [{ doNm: '강원도' }, { region: 'gangwon' }],
    [{ doNm: '강원특별자치도' }, { region: 'gangwon' }],
    [{ doNm: '광주광역시' }, { region: 'jeonnam' }],
    [{ addr1: '솔바람길 1 ', addr2: '관리동' }, { address: '솔바람길 1 관리동' }],
    [{ addr1: '북면 솔바람길 1', addr2: '솔바람길1' }, { address: '북면 솔바람길 1' }],
    [{ lctCl: '산,강,기타' }, { locationTypes: ['mountain', 'river'] }],
    [{ siteBottomCl1: '0', siteBottomCl3: '12' }, { floorTypes: ['deck'] }],
    [{ siteBottomCl2: '3', siteBottomCl4: '5' }, { floorTypes: ['gravel'] }],
    [{ sbrsCl: '전기,온수,마트.편의점,무선인터넷' }, { amenities: ['power', 'store', 'wifi'] }],
    [{ toiletCo: '2', swrmCo: '0', wtrplCo: '1' }, { amenities: ['toilet', 'sink'] }],
    [{ animalCmgCl: '가능(소형견)' }, { amenities: ['pets'] }],
    [{ animalCmgCl: '불가능' }, { amenities: [] }],
    [{ intro: '&lt;솔숲&gt; 펜션&notes' }, { description: '<솔숲> 펜션&notes' }],
    [{ tel: '1588-0000-' }, { phone: '1588-0000' }],
    [{ tel: '033-000-0001~2' }, { phone: '033-000-0001' }],
    [{ tel: '033-000-' }, { phone: null }],
    [{ resveUrl: '네이버' }, { reservationUrl: null }],
    [{ firstImageUrl: '' }, { photos: [] }],
    [{ manageSttus: '휴장', hvofEnddle: '2027-06-30' }, { isClosed: true, closedUntil: '2027-06-30' }],
    [{ manageSttus: '운영', hvofEnddle: '2027-06-30' }, { isClosed: false, closedUntil: null }],
  ])('converts %j', (sourceFields, expectedFields) => {
    const { fields } = convertGoCampingRecord(createGoCampingRecord(sourceFields));

    expect(fields).toMatchObject(expectedFields);
  });

  test.each([
    [{ contentId: '' }, 'missing contentId'],
    [{ facltNm: ' ' }, 'missing facltNm'],
    [{ mapX: '' }, 'missing coordinates'],
    [{ mapY: '127.5', mapX: '37.9' }, 'not a position in South Korea'],
    [{ mapY: '37,9' }, 'not a position in South Korea'],
    [{ doNm: '함경도' }, 'unknown doNm "함경도"'],
    [{ manageSttus: '휴장', hvofEnddle: '2027-02-30' }, 'not a YYYY-MM-DD date'],
    [{ intro: 'a\0b' }, 'U+0000'],
  ])('skips %j', (sourceFields, expectedReason) => {
    const { skipReason } = convertGoCampingRecord(createGoCampingRecord(sourceFields));

    expect(skipReason).toContain(expectedReason);
  });
});
