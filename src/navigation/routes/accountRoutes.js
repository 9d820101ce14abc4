import CommunityRulesScreen from '../../screens/CommunityRulesScreen';
import CreditsScreen from '../../screens/CreditsScreen';
import DeleteAccountScreen from '../../screens/DeleteAccountScreen';
import PermissionsScreen from '../../screens/PermissionsScreen';
import PrivacyScreen from '../../screens/PrivacyScreen';
import SignInScreen from '../../screens/SignInScreen';

export const accountRoutes = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'Permissions', component: PermissionsScreen },
  { name: 'CommunityRules', component: CommunityRulesScreen },
  { name: 'Privacy', component: PrivacyScreen },
  { name: 'Credits', component: CreditsScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen },
];
