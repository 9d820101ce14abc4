import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import PushNotificationHandler from '../components/alerts/PushNotificationHandler';
import ChatConnections from '../components/chat/ChatConnections';
import { ModalBackground, ModalProvider } from '../context/ModalContext';
import { SignInProvider } from '../context/SignInContext';
import { useCurrentUserSync } from '../hooks/useCurrentUserSync';
import { useLanguageSync } from '../hooks/useLanguageSync';
import { layout } from '../styles/layout';
import { navigationTheme } from '../styles/libraryThemes';
import { linking } from './linking';
import { stackRoutes } from './stackRoutes';
import TabNavigator from './TabNavigator';

const Stack = createStackNavigator();

export default function RootNavigator() {
  const [isReady, setIsReady] = useState(false);
  const animation = useReducedMotion() ? 'none' : undefined;
  useLanguageSync();
  useCurrentUserSync();

  return (
    <NavigationContainer theme={navigationTheme} linking={linking} onReady={() => setIsReady(true)}>
      <SignInProvider isNavigationReady={isReady}>
        <ModalProvider>
          <BottomSheetModalProvider>
            <ModalBackground>
              <Stack.Navigator
                screenOptions={{ headerShown: false, cardStyle: layout.fill, animation }}
              >
                <Stack.Screen name="Tabs" component={TabNavigator} />
                {stackRoutes.map(({ path, ...screenProps }) => (
                  <Stack.Screen key={screenProps.name} {...screenProps} />
                ))}
              </Stack.Navigator>
            </ModalBackground>
            <ChatConnections />
            {isReady && <PushNotificationHandler />}
          </BottomSheetModalProvider>
        </ModalProvider>
      </SignInProvider>
    </NavigationContainer>
  );
}
