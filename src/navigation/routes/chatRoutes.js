import ChatScreen from '../../screens/ChatScreen';

export const chatRoutes = [
  {
    name: 'Chat',
    component: ChatScreen,
    path: 'campsites/:campsiteId/chat',
    // A link to another room opens its own screen, with its own scroll and read position.
    getId: ({ params }) => params.campsiteId,
  },
];
