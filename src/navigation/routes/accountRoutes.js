import SignInScreen from '../../screens/SignInScreen';

export const accountRoutes = [{ name: 'SignIn', component: SignInScreen }];
