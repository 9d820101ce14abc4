export function createWeatherMapJobs() {
  return [];
}
