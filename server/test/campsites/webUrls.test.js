import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseWebUrl } from '../../src/utils/webUrls.js';

fc.configureGlobal({ seed: 20270514, numRuns: 500 });

const addressArbitrary = fc.stringMatching(
  /^(www\.)?[a-z][a-z0-9]{1,12}\.(com|net|kr|co\.kr|me)(\/[A-Za-z0-9]{1,8}){1,3}(\?id=[0-9]{1,6})?$/,
);
const koreanTextArbitrary = fc.stringMatching(/^[가-힣 ,]{0,20}$/);
const urlLikeTextArbitrary = fc.string({
  size: 'medium',
  unit: fc.oneof(
    fc.constantFrom('http://', 'https://', 'javascript:', 'ftp://', 'camp', '.com', '.kr'),
    fc.constantFrom(...':/.@[]%?# \t\0'),
    fc.string({ unit: 'binary', maxLength: 2 }),
  ),
});

test.each([
  ['www.camp.example.kr', 'https://www.camp.example.kr/'],
  ['Http://camp.example.kr\t\t', 'http://camp.example.kr/'],
  ['네이버 (https://short.example/5VmQ)', 'https://short.example/5VmQ'],
  ['https://a.example/1, 바비큐 https://b.example/2', 'https://a.example/1'],
  ['https://camp.example:451/book?site=3', 'https://camp.example:451/book?site=3'],
  ['http://솔바람.kr', new URL('http://솔바람.kr').href],
])('parses %j', (text, expectedUrl) => {
  expect(parseWebUrl(text)).toBe(expectedUrl);
});

test.each([
  '',
  '네이버',
  '인스타그램 DM: @camp',
  'owner@camp.example.com',
  'javascript:alert(1)',
  'ftp://camp.example.com',
  'https://user:password@camp.example.com',
  'https://nahttps://short.example/1',
])('returns null for %j', (text) => {
  expect(parseWebUrl(text)).toBeNull();
});

test('returns null or a normalized web URL for any text', () => {
  fc.assert(
    fc.property(urlLikeTextArbitrary, (text) => {
      const url = parseWebUrl(text);
      expect(url === null || (/^https?:\/\//.test(url) && new URL(url).href === url)).toBe(true);
    }),
  );
});

test('adds https to any address without a scheme', () => {
  fc.assert(
    fc.property(addressArbitrary, (address) => {
      expect(parseWebUrl(address)).toBe(`https://${address}`);
    }),
  );
});

test('finds a URL in parentheses inside any Korean text', () => {
  fc.assert(
    fc.property(koreanTextArbitrary, addressArbitrary, (text, address) => {
      expect(parseWebUrl(`${text}(http://${address})${text}`)).toBe(`http://${address}`);
    }),
  );
});

test('returns the first of any two URLs', () => {
  fc.assert(
    fc.property(addressArbitrary, addressArbitrary, (firstAddress, secondAddress) => {
      expect(parseWebUrl(`${firstAddress}, ${secondAddress}`)).toBe(`https://${firstAddress}`);
    }),
  );
});
