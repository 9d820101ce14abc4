import { join } from 'node:path';
import { sortBy, times } from 'lodash-es';
import sharp from 'sharp';
import { createServices } from '../../src/createServices.js';
import { addDuration } from '../../src/utils/seoulTime.js';
import { createFakeClock } from '../fakes/fakeClock.js';
import { BOARD_POSTS } from './boardPosts.js';
import { findOrCreateMember } from './members.js';
import { RECIPES } from './recipes.js';

// A sample has the fields of a PostInput, and `nickname`, `ageHours`, `likeCount`, `campsiteName`,
// `illustrations` and `threads`. A thread is a list of `[nickname, text]`, each of which answers
// the one before it.

const COMMENT_INTERVAL_MINUTES = 13;

async function createMembers(services, samples) {
  const nicknames = samples.flatMap(({ nickname, threads }) => [
    nickname,
    ...threads.flat().map(([commenterNickname]) => commenterNickname),
  ]);
  const userIdsByNickname = {};
  for (const nickname of new Set(nicknames)) {
    userIdsByNickname[nickname] = (await findOrCreateMember(services, { nickname })).id;
  }
  return userIdsByNickname;
}

/** Returns the photo ids of `illustrations/<name>.svg`, uploaded as `userId`. */
export function uploadIllustrations({ photoService }, userId, names = []) {
  return Promise.all(
    names.map(async (name) => {
      const path = join(import.meta.dirname, 'illustrations', `${name}.svg`);
      const file = await sharp(path).jpeg({ quality: 95 }).toBuffer();
      return (await photoService.createPhoto(userId, file)).id;
    }),
  );
}

/** The likes have no user, like those of purged accounts, so they need no sample members. */
async function insertLikes({ database }, { id: postId, createdAt }, likeCount) {
  await database('postLikes').insert(times(likeCount, () => ({ postId, createdAt })));
  await database('posts').where({ id: postId }).update({ likeCount });
}

async function createThreads({ clock, commentService }, postId, threads, userIdsByNickname) {
  for (const thread of threads) {
    let parentId;
    for (const [nickname, text] of thread) {
      clock.setCurrentTime(
        addDuration(clock.getCurrentTime(), { minutes: COMMENT_INTERVAL_MINUTES }),
      );
      const input = { postId, parentId, text };
      parentId = (await commentService.createComment(userIdsByNickname[nickname], input)).id;
    }
  }
}

export async function seedPosts(dependencies, campsites) {
  const currentTime = dependencies.clock.getCurrentTime();
  // These services have their own clock, which is set back to the time of each sample.
  const services = createServices({ ...dependencies, clock: createFakeClock() });
  const samples = sortBy([...BOARD_POSTS, ...RECIPES], (sample) => -sample.ageHours);
  const userIdsByNickname = await createMembers(services, samples);
  const photoIdLists = await Promise.all(
    samples.map(({ nickname, illustrations }) =>
      uploadIllustrations(services, userIdsByNickname[nickname], illustrations),
    ),
  );

  for (const [index, sample] of samples.entries()) {
    const { nickname, ageHours, likeCount, campsiteName, illustrations, threads, ...input } =
      sample;
    services.clock.setCurrentTime(addDuration(currentTime, { hours: -ageHours }));
    const post = await services.postService.createPost(userIdsByNickname[nickname], {
      ...input,
      kind: input.ingredients ? 'recipe' : 'board',
      photoIds: photoIdLists[index],
      campsiteId: campsites.find((campsite) => campsite.name === campsiteName)?.id,
    });
    await insertLikes(services, post, likeCount);
    await createThreads(services, post.id, threads, userIdsByNickname);
  }
}
