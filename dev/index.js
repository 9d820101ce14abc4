import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { TextInput } from 'react-native';
import PreviewApp from './PreviewApp';

// The bottom sheet calls this React Native method, which react-native-web has only by its old name.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

// The sign-in popup redirects to this page, which hands the result to the window that opened it.
const isSignInPopup = window.opener !== null && maybeCompleteAuthSession().type === 'success';

if (!isSignInPopup) registerRootComponent(PreviewApp);
