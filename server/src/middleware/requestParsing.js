import express from 'express';
import { ApiError } from '../errors.js';
import { isStorableText } from '../utils/text.js';

const MAX_JSON_BODY_SIZE = '256kb';

/** A JSON.parse reviver that throws on strings which PostgreSQL cannot store. */
export function reviveStorableText(key, value) {
  if (typeof value === 'string' && !isStorableText(value)) {
    throw new SyntaxError(`${key} must not contain U+0000 or an unpaired surrogate`);
  }
  return value;
}

function rejectNullInUrl(request, _response, next) {
  if (request.url.includes('%00')) {
    throw new ApiError('invalid_request', 'The URL must not contain U+0000');
  }
  next();
}

export const parseRequest = [
  rejectNullInUrl,
  express.json({ limit: MAX_JSON_BODY_SIZE, reviver: reviveStorableText }),
];
