import { DEEP_LINK_PREFIX } from '../config/environment';
import { tabRoutes } from './routes/tabRoutes';
import { stackRoutes } from './stackRoutes';

function getPathsByName(routes) {
  const linkedRoutes = routes.filter((route) => route.path !== undefined);
  return Object.fromEntries(linkedRoutes.map((route) => [route.name, route.path]));
}

export const linking = {
  prefixes: [DEEP_LINK_PREFIX],
  config: {
    // Puts the tabs under a linked screen, so that Back has a destination.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: getPathsByName(tabRoutes) }, ...getPathsByName(stackRoutes) },
  },
};
