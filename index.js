import { registerRootComponent } from 'expo';
import * as secureStorage from 'expo-secure-store';
import { WebView } from 'react-native-webview';
import App from './App';
import { fileSharing } from './src/adapters/fileSharing';
import { map } from './src/adapters/map';
import { photoFiles } from './src/adapters/photoFiles';
import { pushNotifications } from './src/adapters/pushNotifications';
import { systemActions } from './src/adapters/systemActions';

const adapters = {
  fileSharing,
  map,
  photoFiles,
  pushNotifications,
  secureStorage,
  systemActions,
  WebView,
};

registerRootComponent(() => <App adapters={adapters} />);
