import { ApiError } from '../../errors.js';
import { normalizeRequiredText } from '../../utils/text.js';

const MAX_MESSAGE_LENGTH = 500;

/**
 * NFC can lengthen a text, so the contract's limit is checked again. A message and its quote
 * then always fit in one NOTIFY payload.
 */
export function normalizeMessageText(text) {
  const normalizedText = normalizeRequiredText('text', text);
  const length = [...normalizedText].length;
  if (length > MAX_MESSAGE_LENGTH) {
    throw new ApiError(
      'invalid_request',
      `text must have at most ${MAX_MESSAGE_LENGTH} characters in NFC, received ${length}`,
    );
  }
  return normalizedText;
}
