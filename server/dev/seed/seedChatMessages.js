import { addDuration } from '../../src/utils/seoulTime.js';
import { findOrCreateMember } from './members.js';

/** Each message is `[ageMinutes, nickname, text, { replyToIndex?, isHidden? }?]`, oldest first. */
const CONVERSATIONS_BY_CAMPSITE_NAME = {
  'Cloud Ridge': [
    [1530, 'moss_and_mug', 'Is the last stretch of road OK for a small car?'],
    [1522, 'ridgewalker', 'Paved all the way now, just steep after the wind farm.'],
    [1521, 'ridgewalker', 'Mountain forecast, if you want a second opinion: www.weather.go.kr'],
    [1490, 'moss_and_mug', 'Made it. The stars up here are unreal 🌌'],
    [52, 'pinecone', 'Store has firewood again. It closes at 21:00.'],
    [31, 'tent_deals', 'CHEAP TENTS, 90% off, today only!!!', { isHidden: true }],
    [14, 'moss_and_mug', 'Is a tarp a bad idea tonight?'],
    [6, 'ridgewalker', 'Skip it on the top row. Lower decks are sheltered.', { replyToIndex: 6 }],
    [4, 'pinecone', 'Bring long pegs, the gravel is loose after the rain.'],
  ],
  'Mirror Lake Camp': [
    [190, '불멍러버', '오늘 아침 물안개 정말 예뻤어요. 6시쯤이 제일 좋아요.'],
    [95, '주말캠퍼', '혹시 A구역 데크에 리빙쉘 텐트 올라가나요?'],
    [88, '불멍러버', '데크가 4×6m라서 딱 맞아요.', { replyToIndex: 1 }],
    [87, '불멍러버', '데크 틈이 좁으니 오징어팩 챙기세요!'],
    [80, '주말캠퍼', '감사합니다 🙏'],
    [9, '감성텐트', '샤워장 온수는 밤 10시까지만 나와요.'],
  ],
};

async function seedConversation(services, campsiteId, conversation) {
  const { chatService, clock, database } = services;
  const messageIds = [];

  for (const [ageMinutes, nickname, text, { replyToIndex, isHidden } = {}] of conversation) {
    const author = await findOrCreateMember(services, { nickname });
    const { id } = await chatService.createMessage({
      campsiteId,
      userId: author.id,
      text,
      replyToId: messageIds[replyToIndex],
      sentAt: addDuration(clock.getCurrentTime(), { minutes: -ageMinutes }),
    });
    messageIds.push(id);
    if (isHidden) {
      await database.transaction((transaction) => chatService.setHidden(transaction, id, true));
    }
  }
}

export async function seedChatMessages(services, campsites) {
  for (const [campsiteName, conversation] of Object.entries(CONVERSATIONS_BY_CAMPSITE_NAME)) {
    const campsite = campsites.find(({ name }) => name === campsiteName);
    await seedConversation(services, campsite.id, conversation);
  }
}
