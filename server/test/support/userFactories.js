import { uniqueId } from 'lodash-es';
import { findOrCreateMember } from '../../dev/seed/members.js';
import { requestAsGuest, testServer } from './testServer.js';

/** Returns a User with a session `token`. Other properties, such as nightAlertsOn, update the profile. */
export async function createTestMember({ nickname = uniqueId('camper'), role, ...profile } = {}) {
  const { id } = await findOrCreateMember(testServer, { nickname, role });
  const user = await testServer.userService.updateProfile(id, { nickname, ...profile });
  const { token } = await testServer.authService.createSession(user);
  return { ...user, token };
}

export function createTestModerator() {
  return createTestMember({ role: 'moderator' });
}

/** Signs in through the API as the identity provider's `subject`. Returns a User with a `token`. */
export async function signInAs(subject) {
  const { body } = await requestAsGuest()
    .post('/auth/session')
    .send({
      code: subject,
      codeVerifier: 'v'.repeat(43),
      redirectUri: 'app.pitchlight://sign-in',
      nonce: 'nonce',
    });
  return { ...body.user, token: body.token };
}
