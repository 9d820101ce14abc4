export function createWeatherMapService() {
  return { async refreshGrid() {} };
}
