import { useNavigation } from '@react-navigation/native';
import { createContext, useContext, useEffect, useMemo, useRef } from 'react';
import { useSelector, useStore } from 'react-redux';
import { selectMember } from '../store/currentUserSlice';
import { selectHasSessionExpired } from '../store/sessionSlice';

const SignInContext = createContext(null);

/**
 * Returns `{ runAsMember, finishSignIn }`.
 * `runAsMember(reason, action?)` calls `action` at once for a member. For a guest it opens sign-in
 * with the text `signIn.reasons.<reason>`, and calls `action` after the guest has signed in.
 */
export function useSignIn() {
  return useContext(SignInContext);
}

export function SignInProvider({ isNavigationReady, children }) {
  const navigation = useNavigation();
  const store = useStore();
  const hasSessionExpired = useSelector(selectHasSessionExpired);
  const pendingActionRef = useRef(null);

  const signIn = useMemo(
    () => ({
      runAsMember(reason, action) {
        if (selectMember(store.getState())) {
          action?.();
          return;
        }
        pendingActionRef.current = action;
        navigation.navigate('SignIn', { reason });
      },

      finishSignIn() {
        navigation.goBack();
        pendingActionRef.current?.();
        pendingActionRef.current = null;
      },
    }),
    [navigation, store],
  );

  useEffect(() => {
    if (hasSessionExpired && isNavigationReady) signIn.runAsMember('expired');
  }, [hasSessionExpired, isNavigationReady, signIn]);

  return <SignInContext value={signIn}>{children}</SignInContext>;
}
