export function createWeatherJobs() {
  return [];
}
