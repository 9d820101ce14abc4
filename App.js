import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import Icon from './src/components/common/Icon';
import { AdaptersContext } from './src/context/AdaptersContext';
import { SnackbarProvider } from './src/context/SnackbarContext';
import './src/locales/i18n';
import RootNavigator from './src/navigation/RootNavigator';
import CrashScreen from './src/screens/CrashScreen';
import StoreProvider from './src/store/StoreProvider';
import { paperTheme } from './src/styles/libraryThemes';
import { colors } from './src/styles/tokens';

const paperSettings = { icon: (props) => <Icon {...props} /> };

/** `adapters` holds the device modules that the entry point chose. */
export default function App({ adapters }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <KeyboardProvider>
          <ErrorBoundary FallbackComponent={CrashScreen}>
            <AdaptersContext value={adapters}>
              <StoreProvider>
                <PaperProvider theme={paperTheme} settings={paperSettings}>
                  <SnackbarProvider>
                    <RootNavigator />
                  </SnackbarProvider>
                </PaperProvider>
              </StoreProvider>
            </AdaptersContext>
          </ErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
