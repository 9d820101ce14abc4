import { ApiError } from '../../errors.js';
import { normalizeRequiredText, normalizeSearchText } from '../../utils/text.js';

const MIN_NICKNAME_LENGTH = 2;

/** Labels that the app itself shows in a nickname's position. */
const RESERVED_NICKNAMES = new Set(
  ['Deleted user', 'Moderator', 'Pitchlight', '탈퇴한 사용자', '운영자'].map(normalizeSearchText),
);

/** Removes invisible characters and repeated spaces, with which two nicknames would look alike. */
export function normalizeNickname(nickname) {
  const visibleText = nickname
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ');
  const normalizedNickname = normalizeRequiredText('nickname', visibleText, MIN_NICKNAME_LENGTH);
  if (RESERVED_NICKNAMES.has(normalizeSearchText(normalizedNickname))) {
    throw new ApiError('nickname_taken', `nickname "${normalizedNickname}" is reserved`);
  }
  return normalizedNickname;
}
