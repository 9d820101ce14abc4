import { formatPrecipitation, formatWindSpeed } from '../../utils/weatherLabels';
import { getRainColor, getWindColor, RAIN_SCALE, WIND_SCALE } from '../../utils/weatherScales';

const SPEED_PRESENTATION = {
  scale: WIND_SCALE,
  unitKey: 'weather.units.speed',
  getColor: getWindColor,
  formatValue: formatWindSpeed,
};

/** How each MapLayer of the API is presented. */
export const MAP_LAYERS = {
  wind: { ...SPEED_PRESENTATION, icon: 'flag', labelKey: 'weather.wind' },
  gust: { ...SPEED_PRESENTATION, icon: 'speedometer-outline', labelKey: 'weather.gusts' },
  rain: {
    scale: RAIN_SCALE,
    unitKey: 'map.legend.rainUnit',
    getColor: getRainColor,
    formatValue: formatPrecipitation,
    icon: 'rainy-outline',
    labelKey: 'weather.rain',
  },
};
