import CampsiteDetailScreen from '../../screens/CampsiteDetailScreen';

export const campsiteRoutes = [
  { name: 'CampsiteDetail', component: CampsiteDetailScreen, path: 'campsites/:campsiteId' },
];
