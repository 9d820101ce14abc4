import BookmarksScreen from '../../screens/BookmarksScreen';
import CommunityScreen from '../../screens/CommunityScreen';
import HomeScreen from '../../screens/HomeScreen';
import MapScreen from '../../screens/MapScreen';
import MyScreen from '../../screens/MyScreen';

export const tabRoutes = [
  { name: 'Home', component: HomeScreen, path: '', icon: 'home' },
  { name: 'Map', component: MapScreen, path: 'map', icon: 'map' },
  { name: 'Community', component: CommunityScreen, path: 'community', icon: 'people' },
  { name: 'Bookmarks', component: BookmarksScreen, path: 'bookmarks', icon: 'bookmark' },
  { name: 'My', component: MyScreen, path: 'my', icon: 'person' },
];
