import PhotoViewerScreen from '../../screens/PhotoViewerScreen';

export const photoRoutes = [
  {
    name: 'PhotoViewer',
    component: PhotoViewerScreen,
    // The back swipe would take the pan that moves a zoomed photo.
    options: { animation: 'fade', gestureEnabled: false },
  },
];
