import { AuthError } from 'expo-auth-session';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { requestAuthorization } from '../services/authorization';
import {
  useCreateSessionMutation,
  useLazyGetAuthorizationSettingsQuery,
} from '../services/sessionApi';
import { sessionStarted } from '../store/sessionSlice';

/** Signs in at the identity provider and exchanges the result for a session. */
export function useProviderSignIn() {
  const dispatch = useDispatch();
  const [getAuthorizationSettings] = useLazyGetAuthorizationSettingsQuery();
  const [createSession] = useCreateSessionMutation();
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [error, setError] = useState(null);

  async function startSignIn() {
    setIsSigningIn(true);
    setError(null);
    try {
      const result = await requestAuthorization(await getAuthorizationSettings().unwrap());
      if (result) dispatch(sessionStarted(await createSession(result).unwrap()));
    } catch (signInError) {
      setError(signInError instanceof AuthError ? { code: 'sign_in_failed' } : signInError);
    }
    setIsSigningIn(false);
  }

  return { startSignIn, isSigningIn, error };
}
