import { randomUUID } from 'node:crypto';
import { CHECK_IN, createVacancyAlert, listInboxItems } from '../support/alertFactories.js';
import { createTestCampsite } from '../support/campsiteFactories.js';
import { createTestComment, createTestPost } from '../support/communityFactories.js';
import { createJpegFile } from '../support/imageFiles.js';
import {
  createTestChatTarget,
  createTestReports,
  listCases,
} from '../support/moderationFactories.js';
import { createTestPhoto } from '../support/photoFactories.js';
import { requestAs, testServer } from '../support/testServer.js';
import { createTestMember, createTestModerator } from '../support/userFactories.js';
import {
  createTestGrid,
  TEST_EPOCH_HOUR,
  TEST_GRID_VERSION,
} from '../support/weatherGridFactories.js';

// A sample is a valid request: `{ parameters, body }`. Its factory receives the member who owns the resource.

const POST = { kind: 'board', title: 'Pegs', body: 'Bring long ones.' };
const RECIPE = { ...POST, kind: 'recipe', ingredients: ['Rice'], servings: 2, cookMinutes: 15 };
const MAP_HOUR = { layer: 'wind', epochHour: TEST_EPOCH_HOUR };
const CHECKLIST_CHANGE = { baseVersion: 0, changeId: randomUUID() };
const CHECKLIST_ITEM = {
  id: randomUUID(),
  label: 'Tent',
  qty: 1,
  category: 'shelter',
  checked: false,
  order: 0,
};
const CAMPSITE_FIELDS = {
  name: 'Fir Hollow',
  region: 'jeju',
  address: '제주시 1',
  lat: 33.4,
  lng: 126.5,
  socialLinks: [{ kind: 'video', url: 'https://video.example/1', title: 'Tour' }],
};

/** Returns a factory for a request on the resource that `createResource(owner)` makes. */
function addressResource(createResource, body) {
  return async (owner) => ({ parameters: { id: (await createResource(owner)).id }, body });
}

const addressCampsite = (body) => addressResource(() => createTestCampsite(), body);
const addressPost = (body) => addressResource((member) => createTestPost({ member }), body);
const addressUser = () => addressResource(() => createTestMember());
const sendBody = (body) => () => ({ body });
const sendNothing = () => ({});

function sendCampsiteBody(body) {
  return async () => ({ body: { campsiteId: (await createTestCampsite()).id, ...body } });
}

function addressGrid(parameters) {
  return async () => {
    if (!(await testServer.database('weatherGridHours').first('epochHour')))
      await createTestGrid({ hourCount: 14 });
    return { parameters };
  };
}

async function createCorrection(member) {
  const { id: campsiteId } = await createTestCampsite();
  const response = await requestAs(member)
    .post('/corrections')
    .send({ campsiteId, field: 'name', text: 'Renamed.' });
  return response.body;
}

async function createReportCase() {
  await createTestReports(await createTestChatTarget());
  return (await listCases(await createTestModerator()))[0];
}

async function createInboxItem(member) {
  await createTestComment({ postId: (await createTestPost({ member })).id });
  return (await listInboxItems(member))[0];
}

async function createMessage(member) {
  return { id: (await createTestChatTarget({ member })).targetId };
}

/** The sample factory of every operation, grouped by who may call it. */
export const SAMPLE_FACTORIES_BY_ACCESS = {
  everyone: {
    getHealth: sendNothing,
    getSupportContact: sendNothing,
    getAuthorizationSettings: sendNothing,
    createSession: sendBody({
      code: 'code',
      codeVerifier: 'v'.repeat(43),
      redirectUri: 'app.pitchlight://sign-in',
      nonce: 'nonce',
    }),
    getPhotoImage: addressResource(createTestPhoto),
    getPhotoThumbnail: addressResource(createTestPhoto),
    searchCampsites: () => ({ parameters: { query: 'ridge', lat: 37.5, lng: 127 } }),
    getCampsite: addressCampsite(),
    getForecast: addressCampsite(),
    getVacancySupport: addressCampsite(),
    getAvailabilityCalendar: addressCampsite(),
    listMessages: addressCampsite(),
    listCampsitePosts: addressCampsite(),
    listMapMarkers: sendNothing,
    getMapForecast: addressGrid(),
    getMarkerValues: addressGrid(MAP_HOUR),
    getMarkerMatches: addressGrid({ date: '2027-05-14', maxWindGust: 8, maxPrecipMm: 1 }),
    getWeatherTile: addressGrid({ ...MAP_HOUR, version: TEST_GRID_VERSION, z: 7, x: 109, y: 49 }),
    listPosts: sendNothing,
    getPost: addressPost(),
    listComments: addressPost(),
  },
  members: {
    deleteSession: sendNothing,
    getCurrentUser: sendNothing,
    updateCurrentUser: sendBody({ nightAlertsOn: true }),
    deleteCurrentUser: sendNothing,
    uploadPhoto: async () => ({ body: await createJpegFile() }),
    createPost: sendBody(RECIPE),
    listOwnPosts: sendNothing,
    likePost: addressPost(),
    unlikePost: addressPost(),
    createComment: addressPost({ text: 'Thanks.' }),
    listAlerts: sendNothing,
    createAlert: sendCampsiteBody({ kind: 'vacancy', checkIn: CHECK_IN, nights: 1 }),
    createVacancyAlerts: sendCampsiteBody({ checkIns: [CHECK_IN], nights: 1 }),
    registerPushToken: sendBody({ token: 'device', platform: 'ios', locale: 'en' }),
    deletePushToken: sendNothing,
    listInboxItems: sendNothing,
    getUnreadCount: sendNothing,
    markInboxRead: sendNothing,
    markInboxItemRead: addressResource(createInboxItem),
    listBookmarks: sendNothing,
    addBookmark: addressCampsite({}),
    removeBookmark: addressCampsite(),
    listChecklists: sendNothing,
    saveChecklist: () => ({
      parameters: { id: randomUUID() },
      body: { ...CHECKLIST_CHANGE, title: 'Lake', order: 0, version: 1, items: [CHECKLIST_ITEM] },
    }),
    deleteChecklist: () => ({ parameters: { id: randomUUID(), ...CHECKLIST_CHANGE } }),
    createReport: async () => ({
      body: { targetType: 'post', targetId: (await createTestPost()).id, reason: 'spam' },
    }),
    listBlockedUsers: sendNothing,
    blockUser: addressUser(),
    unblockUser: addressUser(),
    createCorrection: sendCampsiteBody({ field: 'name', text: 'Renamed.' }),
    listOwnCorrections: sendNothing,
  },
  owner: {
    deleteMessage: addressResource(createMessage),
    updatePost: addressPost(POST),
    deletePost: addressPost(),
    deleteComment: addressResource(async (member) =>
      createTestComment({ member, postId: (await createTestPost()).id }),
    ),
    cancelAlert: addressResource((member) => createVacancyAlert({ member })),
  },
  moderators: {
    listBookingFeeds: addressCampsite(),
    replaceBookingFeeds: addressCampsite({
      items: [{ kind: 'icalendar', url: 'https://feeds.example/1.ics', zone: 'Deck A' }],
    }),
    getQueueCounts: sendNothing,
    listReportCases: sendNothing,
    reviewReportCase: addressResource(createReportCase, { decision: 'hide' }),
    listSuspendedUsers: sendNothing,
    suspendUser: addressUser(),
    unsuspendUser: addressUser(),
    listModerationActions: sendNothing,
    createCampsite: sendBody({ fields: CAMPSITE_FIELDS }),
    editCampsite: addressCampsite(CAMPSITE_FIELDS),
    listPendingCorrections: sendNothing,
    getCorrection: addressResource(createCorrection),
    reviewCorrection: addressResource(createCorrection, {
      status: 'accepted',
      changes: { name: 'Fir Hollow' },
    }),
  },
};
