/** Expo inlines EXPO_PUBLIC_ variables when it bundles the app. */
export const API_URL = (process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:4000').replace(
  /\/$/,
  '',
);
export const MAPBOX_API_URL = process.env.EXPO_PUBLIC_MAPBOX_API_URL ?? 'https://api.mapbox.com';
export const MAPBOX_ACCESS_TOKEN = process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN ?? '';
export const MAPBOX_LOGO_URL = process.env.EXPO_PUBLIC_MAPBOX_LOGO_URL;
export const WINDY_LOGO_URL = process.env.EXPO_PUBLIC_WINDY_LOGO_URL;

export const DEEP_LINK_PREFIX = 'pitchlight://';
export const SIGN_IN_REDIRECT_URI = 'app.pitchlight://sign-in';
