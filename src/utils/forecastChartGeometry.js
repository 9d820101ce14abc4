import { area, curveMonotoneX, line } from 'd3-shape';
import clamp from 'lodash/clamp';
import { getMaxValue, STRONG_GUST_THRESHOLD_MPS } from './weatherRules';

// From the top: day names, the plot, the gust colour strip with its arrows, hour labels.
export const PLOT_TOP = 22;
export const PLOT_BOTTOM = 126;
export const STRIP_TOP = PLOT_BOTTOM + 4;
export const STRIP_HEIGHT = 16;
export const CHART_HEIGHT = STRIP_TOP + STRIP_HEIGHT + 18;

const PLOT_HEIGHT = PLOT_BOTTOM - PLOT_TOP;
const SPEED_HEADROOM_MPS = 2;
const MAX_RAIN_BAR_HEIGHT = PLOT_HEIGHT * 0.45;
/** Keeps a drizzle from filling the whole rain axis. */
const MIN_RAIN_AXIS_MM = 4;

/**
 * Returns the scales and SVG paths of the forecast chart. Each hour has a column of `hourWidth`,
 * and a missing value leaves a gap in its path.
 * @param {import('../services/apiTypes').WeatherHour[]} hours
 */
export function createChartGeometry(hours, width) {
  const hourWidth = width / hours.length;
  const maxSpeed =
    Math.max(
      STRONG_GUST_THRESHOLD_MPS,
      getMaxValue(hours, 'windGust'),
      getMaxValue(hours, 'windSpeed'),
    ) + SPEED_HEADROOM_MPS;
  const maxPrecipMm = Math.max(MIN_RAIN_AXIS_MM, getMaxValue(hours, 'precipMm'));

  const getX = (index) => (index + 0.5) * hourWidth;
  const getY = (speedMps) => PLOT_BOTTOM - (speedMps / maxSpeed) * PLOT_HEIGHT;

  function createPath(shapeGenerator, fieldName) {
    return shapeGenerator
      .x((_speed, index) => getX(index))
      .defined((speed) => speed !== null)
      .curve(curveMonotoneX)(hours.map((hour) => hour[fieldName]));
  }

  function createRainBarPath({ precipMm }, index) {
    if (!precipMm) return '';
    const barWidth = hourWidth * 0.7;
    const barHeight = (precipMm / maxPrecipMm) * MAX_RAIN_BAR_HEIGHT;
    return `M${getX(index) - barWidth / 2} ${PLOT_BOTTOM}v${-barHeight}h${barWidth}v${barHeight}Z`;
  }

  return {
    width,
    hourWidth,
    getX,
    getY,
    getIndexAt: (x) => clamp(Math.floor(x / hourWidth), 0, hours.length - 1),
    gustAreaPath: createPath(area().y0(PLOT_BOTTOM).y1(getY), 'windGust'),
    gustLinePath: createPath(line().y(getY), 'windGust'),
    windLinePath: createPath(line().y(getY), 'windSpeed'),
    rainBarsPath: hours.map(createRainBarPath).join(''),
  };
}
