import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import ProfileSetupForm from '../components/account/ProfileSetupForm';
import SignInPrompt from '../components/account/SignInPrompt';
import { useSignIn } from '../context/SignInContext';
import { useMember } from '../hooks/useMember';
import { selectCurrentUser } from '../store/currentUserSlice';

export default function SignInScreen({ route }) {
  const { finishSignIn } = useSignIn();
  const user = useSelector(selectCurrentUser);
  const isMember = useMember() !== null;

  useEffect(() => {
    if (isMember) finishSignIn();
  }, [isMember, finishSignIn]);

  if (isMember) return null;
  return user ? <ProfileSetupForm /> : <SignInPrompt reason={route.params.reason} />;
}
