import { CardStyleInterpolators } from '@react-navigation/stack';
import PhotoViewerScreen from '../../screens/PhotoViewerScreen';

export const photoRoutes = [
  {
    name: 'PhotoViewer',
    component: PhotoViewerScreen,
    options: {
      cardStyleInterpolator: CardStyleInterpolators.forFadeFromCenter,
      // The back swipe would take the pan that moves a zoomed photo.
      gestureEnabled: false,
    },
  },
];
