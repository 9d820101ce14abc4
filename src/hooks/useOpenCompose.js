import { useNavigation } from '@react-navigation/native';
import { useSignIn } from '../context/SignInContext';

/** Returns `openCompose({ kind, topic?, campsiteId?, campsiteName? })`. A guest signs in first. */
export function useOpenCompose() {
  const navigation = useNavigation();
  const { runAsMember } = useSignIn();
  return (params) => runAsMember('post', () => navigation.navigate('ComposePost', params));
}
