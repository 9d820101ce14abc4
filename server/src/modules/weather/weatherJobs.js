export function createWeatherJobs({ weatherService }) {
  return [
    {
      name: 'delete_expired_weather_records',
      schedule: '7 0 * * *',
      runJob: () => weatherService.deleteExpiredRecords(),
    },
  ];
}
