import { accountRoutes } from './routes/accountRoutes';
import { alertRoutes } from './routes/alertRoutes';
import { campsiteRoutes } from './routes/campsiteRoutes';
import { chatRoutes } from './routes/chatRoutes';
import { checklistRoutes } from './routes/checklistRoutes';
import { communityRoutes } from './routes/communityRoutes';
import { moderationRoutes } from './routes/moderationRoutes';
import { photoRoutes } from './routes/photoRoutes';

/** A route holds the props of a `Stack.Screen`, and a `path` when a deep link may open it. */
export const stackRoutes = [
  ...accountRoutes,
  ...alertRoutes,
  ...campsiteRoutes,
  ...chatRoutes,
  ...checklistRoutes,
  ...communityRoutes,
  ...moderationRoutes,
  ...photoRoutes,
];
