import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import { Montserrat_800ExtraBold } from '@expo-google-fonts/montserrat/800ExtraBold';
import Ionicons from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import { useFonts } from 'expo-font';
import App from '../App';
import { fonts } from '../src/styles/tokens';
import { fakeFileSharing } from './fakes/fakeFileSharing';
import { fakeMap } from './fakes/fakeMap';
import { fakePhotoFiles } from './fakes/fakePhotoFiles';
import { fakePushNotifications } from './fakes/fakePushNotifications';
import { fakeSecureStorage } from './fakes/fakeSecureStorage';
import { fakeSystemActions } from './fakes/fakeSystemActions';
import FakeWebView from './fakes/FakeWebView';

const adapters = {
  fileSharing: fakeFileSharing,
  map: fakeMap,
  photoFiles: fakePhotoFiles,
  pushNotifications: fakePushNotifications,
  secureStorage: fakeSecureStorage,
  systemActions: fakeSystemActions,
  WebView: FakeWebView,
};

export default function PreviewApp() {
  // A phone build embeds these fonts through app.config.js.
  const [areFontsLoaded] = useFonts({
    Ionicons,
    [fonts.medium.fontFamily]: Montserrat_500Medium,
    [fonts.semiBold.fontFamily]: Montserrat_600SemiBold,
    [fonts.bold.fontFamily]: Montserrat_700Bold,
    [fonts.extraBold.fontFamily]: Montserrat_800ExtraBold,
  });
  return areFontsLoaded && <App adapters={adapters} />;
}
