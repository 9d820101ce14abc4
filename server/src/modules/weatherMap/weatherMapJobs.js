export function createWeatherMapJobs({ weatherMapService }) {
  return [
    {
      name: 'refresh_weather_grid',
      // A run calls Windy only for points that are due, so an empty grid fills within a minute.
      schedule: '* * * * *',
      runJob: () => weatherMapService.refreshGrid(),
    },
  ];
}
