import { castArray, isPlainObject } from 'lodash-es';
import { OperatorError } from '../../errors.js';

const SUCCESS_CODE_PATTERN = /^0+$/;
// The gateway reports key and quota errors as XML, even when JSON is requested.
const XML_ERROR_PATTERN = /<returnAuthMsg>([^<]+)</;

function parseJson(text) {
  const [, gatewayError] = text.match(XML_ERROR_PATTERN) ?? [];
  if (text.trimStart().startsWith('<')) {
    throw new OperatorError(
      gatewayError
        ? `it is an error response (${gatewayError}). Check serviceKey and download it again.`
        : 'it is XML or HTML. Download it with _type=json.',
    );
  }
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new OperatorError(`it is not valid JSON (${error.message}).`);
  }
}

function extractRecords(document) {
  if (Array.isArray(document)) return document;

  const { resultCode, resultMsg } = document?.response?.header ?? document ?? {};
  if (resultCode !== undefined && !SUCCESS_CODE_PATTERN.test(resultCode)) {
    throw new OperatorError(`it is an error response (resultCode ${resultCode}, ${resultMsg}).`);
  }
  const items = document?.response?.body?.items;
  if (items === '') return [];
  if (!items?.item) {
    throw new OperatorError('it is neither an array nor a page with response.body.items.item.');
  }
  return castArray(items.item);
}

/**
 * Returns the records in `text`, which is a GoCamping API page or a bare array of its items.
 * Throws an OperatorError that names the cause for anything else.
 */
export function parseGoCampingFile(text) {
  const records = extractRecords(parseJson(text));
  const invalidIndex = records.findIndex((record) => !isPlainObject(record));
  if (invalidIndex !== -1) {
    throw new OperatorError(`the item at index ${invalidIndex} is not an object.`);
  }
  if (records.length > 0 && !records.some((record) => record.contentId && record.facltNm)) {
    throw new OperatorError('no item has contentId and facltNm, so it is not a GoCamping list.');
  }
  return records;
}
