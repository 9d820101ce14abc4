import InboxScreen from '../../screens/InboxScreen';
import PastAlertsScreen from '../../screens/PastAlertsScreen';
import VacancyAlertSetupScreen from '../../screens/VacancyAlertSetupScreen';

export const alertRoutes = [
  {
    name: 'VacancyAlertSetup',
    component: VacancyAlertSetupScreen,
    path: 'campsites/:campsiteId/vacancy-alert',
  },
  { name: 'PastAlerts', component: PastAlertsScreen, path: 'past-alerts' },
  { name: 'Inbox', component: InboxScreen, path: 'inbox' },
];
