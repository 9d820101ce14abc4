import account from './account.json';
import alerts from './alerts.json';
import attributes from './attributes.json';
import bookmarks from './bookmarks.json';
import browser from './browser.json';
import campsite from './campsite.json';
import chat from './chat.json';
import checklists from './checklists.json';
import common from './common.json';
import community from './community.json';
import corrections from './corrections.json';
import errors from './errors.json';
import home from './home.json';
import inbox from './inbox.json';
import map from './map.json';
import moderation from './moderation.json';
import photos from './photos.json';
import reports from './reports.json';
import search from './search.json';
import signIn from './signIn.json';
import weather from './weather.json';

export default {
  account,
  alerts,
  attributes,
  bookmarks,
  browser,
  campsite,
  chat,
  checklists,
  common,
  community,
  corrections,
  errors,
  home,
  inbox,
  map,
  moderation,
  photos,
  reports,
  search,
  signIn,
  weather,
};
