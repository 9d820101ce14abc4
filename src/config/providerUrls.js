/** The pages that the app's credits link to. */
export const PROVIDER_URLS = {
  goCamping: 'https://www.gocamping.or.kr',
  mapbox: 'https://www.mapbox.com/about/maps',
  mapboxFeedback: 'https://www.mapbox.com/map-feedback',
  openStreetMap: 'https://www.openstreetmap.org/copyright',
  windy: 'https://www.windy.com',
};
