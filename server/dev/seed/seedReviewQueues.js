import { createServices } from '../../src/createServices.js';
import { addDuration } from '../../src/utils/seoulTime.js';
import { createFakeClock } from '../fakes/fakeClock.js';
import { findOrCreateMember } from './members.js';
import { uploadIllustrations } from './seedPosts.js';

const REPORTER_NICKNAMES = ['ridgewalker', 'moss_and_mug', '주말캠퍼'];

const CORRECTIONS = [
  {
    ageHours: 26,
    nickname: 'moss_and_mug',
    campsiteName: 'Starfield Plateau',
    field: 'amenities',
    text: 'A shower block opened next to the car park this spring. Hot water until 22:00.',
    illustrations: ['shower-block'],
  },
  {
    ageHours: 7,
    nickname: 'ridgewalker',
    campsiteName: 'Fir Hollow',
    field: 'socialLinks',
    text: 'This walks past every pitch: https://videos.example/fir-hollow-tour',
  },
  {
    ageHours: 2,
    nickname: '주말캠퍼',
    campsiteName: 'Coldwater Valley',
    field: 'reservationOpensAt',
    text: '관리실에 물어보니 다음 예약은 다음 달 1일 오전 9시에 열린대요.',
  },
];

async function getMemberId(services, nickname) {
  const member = await findOrCreateMember(services, { nickname });
  return member.id;
}

async function reportTarget(services, target, reasons) {
  for (const [index, reason] of reasons.entries()) {
    const reporterId = await getMemberId(services, REPORTER_NICKNAMES[index]);
    await services.reportService.createReport(reporterId, { ...target, reason });
  }
}

async function seedReports(services, campsiteId, setAge) {
  const { chatService, commentService, postService } = services;
  const resellerId = await getMemberId(services, 'pitch_reseller');
  const camperId = await getMemberId(services, 'late_checkout');

  // The post is old, so that it stays off the board's first screen.
  setAge(24 * 20);
  const post = await postService.createPost(resellerId, {
    kind: 'board',
    title: 'Weekend pitches for sale',
    body: 'I hold six lakeside decks for the holiday. ₩150,000 each, bank transfer only.',
  });
  const comment = await commentService.createComment(camperId, {
    postId: post.id,
    text: 'People like you are why nobody can book anything.',
  });
  setAge(5);
  await reportTarget(services, { targetType: 'post', targetId: post.id }, [
    'spam',
    'Asks for three times the campsite’s price.',
  ]);
  setAge(1);
  await reportTarget(services, { targetType: 'comment', targetId: comment.id }, ['abuse']);

  setAge(3);
  await chatService.createMessage({
    campsiteId,
    userId: camperId,
    text: 'Any pitch left tonight?',
  });
  const message = await chatService.createMessage({
    campsiteId,
    userId: resellerId,
    text: 'I have two. Send a deposit first and they are yours.',
  });
  const messageTarget = { targetType: 'chat', targetId: message.id };
  await reportTarget(services, messageTarget, ['spam', 'spam', 'other']);
}

async function seedCorrections(services, campsites, setAge) {
  for (const { ageHours, nickname, campsiteName, illustrations, ...input } of CORRECTIONS) {
    setAge(ageHours);
    const userId = await getMemberId(services, nickname);
    await services.correctionService.createCorrection(userId, {
      ...input,
      campsiteId: campsites.find((campsite) => campsite.name === campsiteName).id,
      photoIds: await uploadIllustrations(services, userId, illustrations),
    });
  }
}

export async function seedReviewQueues(currentServices, campsites) {
  const seedTime = currentServices.clock.getCurrentTime();
  const clock = createFakeClock();
  const services = createServices({ ...currentServices, clock });
  const setAge = (ageHours) => clock.setCurrentTime(addDuration(seedTime, { hours: -ageHours }));

  await seedReports(services, campsites.at(-1).id, setAge);
  await seedCorrections(services, campsites, setAge);
}
