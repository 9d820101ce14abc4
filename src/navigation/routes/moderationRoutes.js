import BlockedUsersScreen from '../../screens/BlockedUsersScreen';
import CampsiteCatalogueScreen from '../../screens/CampsiteCatalogueScreen';
import CampsiteEditorScreen from '../../screens/CampsiteEditorScreen';
import CorrectionFormScreen from '../../screens/CorrectionFormScreen';
import CorrectionQueueScreen from '../../screens/CorrectionQueueScreen';
import CorrectionReviewScreen from '../../screens/CorrectionReviewScreen';
import ModerationLogScreen from '../../screens/ModerationLogScreen';
import MyCorrectionsScreen from '../../screens/MyCorrectionsScreen';
import ReportQueueScreen from '../../screens/ReportQueueScreen';
import SuspendedUsersScreen from '../../screens/SuspendedUsersScreen';

export const moderationRoutes = [
  { name: 'BlockedUsers', component: BlockedUsersScreen, path: 'my/blocked-users' },
  { name: 'MyCorrections', component: MyCorrectionsScreen, path: 'my/corrections' },
  {
    name: 'CorrectionForm',
    component: CorrectionFormScreen,
    path: 'campsites/:campsiteId/correction',
    getId: ({ params }) => params.campsiteId,
  },
  { name: 'ReportQueue', component: ReportQueueScreen, path: 'moderation/reports' },
  { name: 'SuspendedUsers', component: SuspendedUsersScreen, path: 'moderation/suspensions' },
  { name: 'ModerationLog', component: ModerationLogScreen, path: 'moderation/log' },
  { name: 'CorrectionQueue', component: CorrectionQueueScreen, path: 'moderation/corrections' },
  {
    name: 'CorrectionReview',
    component: CorrectionReviewScreen,
    path: 'moderation/corrections/:correctionId',
  },
  { name: 'CampsiteCatalogue', component: CampsiteCatalogueScreen, path: 'moderation/campsites' },
  {
    name: 'CampsiteEditor',
    component: CampsiteEditorScreen,
    path: 'moderation/campsite-editor/:campsiteId?',
  },
];
