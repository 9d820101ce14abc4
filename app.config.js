const englishStrings = require('./src/locales/en/native.json');
const { version } = require('./package.json');

const APPLICATION_ID = 'app.pitchlight';
const BACKGROUND_COLOR = '#0A0A0F';

// The family names equal the files' PostScript names, by which iOS finds an embedded font.
const fonts = Object.entries({ Medium: 500, SemiBold: 600, Bold: 700, ExtraBold: 800 }).map(
  ([styleName, weight]) => ({
    fontFamily: `Montserrat-${styleName}`,
    weight,
    path: `./node_modules/@expo-google-fonts/montserrat/${weight}${styleName}/Montserrat_${weight}${styleName}.ttf`,
  }),
);

module.exports = {
  name: 'Pitchlight',
  slug: 'pitchlight',
  version,
  platforms: ['ios', 'android'],
  // Shared links use the first scheme, and the sign-in redirect uses the second.
  scheme: ['pitchlight', APPLICATION_ID],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  locales: { en: './src/locales/en/native.json', ko: './src/locales/ko/native.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    '@react-native-vector-icons/ionicons',
    [
      'expo-font',
      {
        ios: { fonts: fonts.map((font) => font.path) },
        android: {
          fonts: fonts.map(({ fontFamily, path, weight }) => ({
            fontFamily,
            fontDefinitions: [{ path, weight }],
          })),
        },
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: englishStrings.ios.NSPhotoLibraryUsageDescription,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'ko'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: englishStrings.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#C9A84C' }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: BACKGROUND_COLOR },
    ],
    'expo-web-browser',
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.ANDROID_GOOGLE_MAPS_API_KEY }],
  ],
};
