export function createWeatherService() {
  return {};
}
