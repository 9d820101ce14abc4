import BrowserScreen from '../../screens/BrowserScreen';
import CampsiteDetailScreen from '../../screens/CampsiteDetailScreen';
import SearchScreen from '../../screens/SearchScreen';

export const campsiteRoutes = [
  { name: 'Search', component: SearchScreen },
  {
    name: 'CampsiteDetail',
    component: CampsiteDetailScreen,
    path: 'campsites/:campsiteId',
    getId: ({ params }) => params.campsiteId,
  },
  // It has no path, so that a deep link cannot show an arbitrary page inside the app.
  { name: 'Browser', component: BrowserScreen },
];
