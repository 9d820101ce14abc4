import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import PreviewApp from './PreviewApp';

// The sign-in popup redirects to this page, which hands the result to the window that opened it.
const isSignInPopup = window.opener !== null && maybeCompleteAuthSession().type === 'success';

if (!isSignInPopup) registerRootComponent(PreviewApp);
