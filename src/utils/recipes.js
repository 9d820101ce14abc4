import { minutesInHour } from 'date-fns/constants';
import { i18n } from '../locales/i18n';

/** Matches "2. Stir" and "2) Stir", but not "1.5 litres". */
const NUMBERED_LINE_PATTERN = /^(\d{1,2})[.)]\s+(.+)$/s;

/**
 * Returns `{ stepNumber, text }` for each line of a recipe's body. When the author numbered some
 * lines, the others are notes with a null `stepNumber`; otherwise every line is a step.
 */
export function parseInstructions(body) {
  const lines = body
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
  if (!lines.some((line) => NUMBERED_LINE_PATTERN.test(line))) {
    return lines.map((text, index) => ({ stepNumber: index + 1, text }));
  }
  return lines.map((line) => {
    const match = line.match(NUMBERED_LINE_PATTERN);
    return match
      ? { stepNumber: Number(match[1]), text: match[2] }
      : { stepNumber: null, text: line };
  });
}

/** Returns "25 min", "2 h" or "1 h 30 min". */
export function formatCookTime(cookMinutes) {
  const hourCount = Math.floor(cookMinutes / minutesInHour);
  const minuteCount = cookMinutes % minutesInHour;
  return [
    hourCount > 0 && i18n.t('community.recipe.hours', { hourCount }),
    minuteCount > 0 && i18n.t('community.recipe.minutes', { minuteCount }),
  ]
    .filter(Boolean)
    .join(' ');
}
