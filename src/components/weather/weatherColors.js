import { colors } from '../../styles/tokens';
import { isStrongGust } from '../../utils/weatherRules';
import { getWindTextColor } from '../../utils/weatherScales';

/** The chart's series, by WeatherHour field. */
export const SERIES_COLORS = {
  windGust: colors.accentBright,
  windSpeed: colors.text,
  precipMm: colors.info,
};

/** Less than this is displayed as 0. */
const MIN_VISIBLE_PRECIP_MM = 0.05;

export function getGustTextColor(windGust) {
  if (windGust === null) return colors.secondaryText;
  return isStrongGust(windGust) ? colors.danger : getWindTextColor(windGust);
}

export function getRainTextColor(precipMm) {
  return precipMm >= MIN_VISIBLE_PRECIP_MM ? colors.info : colors.secondaryText;
}
