import { randomUUID } from 'node:crypto';
import { createTestCampsite, createTestMember } from './factories';

export function createTestModerator() {
  return createTestMember({ nickname: 'ranger', role: 'moderator' });
}

/** Returns an open case of a chat message. `content` is merged into the default content. */
export function createTestReportCase({ content, ...fields } = {}) {
  return {
    id: randomUUID(),
    targetType: 'chat',
    targetId: randomUUID(),
    status: 'open',
    statusChangedAt: '2027-05-14T00:00:00.000Z',
    moderator: null,
    author: {
      id: randomUUID(),
      nickname: 'reseller',
      role: 'member',
      isSuspended: false,
      hiddenContentCount: 0,
    },
    content: {
      text: 'Selling my pitch.',
      photos: [],
      isHidden: false,
      post: null,
      campsite: { id: randomUUID(), name: 'Cloud Ridge' },
      context: [],
      ...content,
    },
    reportCount: 1,
    reasons: [{ reason: 'spam', reportCount: 1 }],
    ...fields,
  };
}

export function createTestCorrection(fields) {
  return {
    id: randomUUID(),
    campsite: createTestCampsite(),
    author: { id: randomUUID(), nickname: 'pinecone' },
    field: 'amenities',
    text: 'It has showers now.',
    photos: [],
    status: 'pending',
    reviewNote: null,
    reviewedAt: null,
    createdAt: '2027-05-14T00:00:00.000Z',
    ...fields,
  };
}
