import { randomUUID } from 'node:crypto';

/** Returns the user with `nickname`, created with the community rules accepted if necessary. */
export async function findOrCreateMember({ userService }, { nickname, role }) {
  let user = await userService.findUserByNickname(nickname);
  if (!user) {
    const { id } = await userService.findOrCreateUser(`dev|${randomUUID()}`);
    user = await userService.updateProfile(id, { nickname, hasAcceptedRules: true });
  }
  return role ? userService.setRole(user.id, role) : user;
}
