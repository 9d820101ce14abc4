import { fireEvent, screen } from '@testing-library/react-native';
import escapeRegExp from 'lodash/escapeRegExp';
import range from 'lodash/range';
import { createTestCampsite, createTestMember } from './factories';
import { fakeChatServer } from './fakeChatServer';
import { mockServer } from './mockServer';
import { advanceTime, enterText, pressControl, renderApp } from './renderApp';

export const campsite = createTestCampsite();
export const member = createTestMember({ nickname: 'pinecone' });
export const otherMember = createTestMember({ nickname: 'ridgewalker' });

export const CHAT_PATH = `campsites/${campsite.id}/chat`;
export const COMPOSER_LABEL = 'Message campers here';

/** Launches the app in the room as `member`, unless `options` says otherwise. */
export async function renderChat(options) {
  fakeChatServer.member = member;
  mockServer.onGet(`/campsites/${campsite.id}`).reply(200, campsite);
  await renderApp({ path: CHAT_PATH, member, ...options });
  await advanceTime(200);
}

export function addMessage(text, fields) {
  return fakeChatServer.addMessage({ author: otherMember, text, ...fields });
}

/** Adds "Message 0" and so on. */
export function addMessages(messageCount) {
  return range(messageCount).map((index) => addMessage(`Message ${index}`));
}

export async function sendText(text) {
  await enterText(COMPOSER_LABEL, text);
  await pressControl('Send');
}

export async function chooseMessageAction(text, actionLabel) {
  fireEvent(screen.getByLabelText(new RegExp(`: ${escapeRegExp(text)}$`)), 'longPress');
  await pressControl(actionLabel);
}

/** Returns the text of every row, including those that the list has not mounted. */
export function listMessageTexts() {
  const list = screen.UNSAFE_getByProps({ testID: 'message-list' });
  return list.props.data.map((row) => row.message.text);
}

export async function scrollToOffset(y, eventName = 'scroll') {
  fireEvent(screen.getByTestId('message-list'), eventName, {
    nativeEvent: {
      contentOffset: { x: 0, y },
      contentSize: { width: 390, height: listMessageTexts().length * 100 },
      layoutMeasurement: { width: 390, height: 2000 },
    },
  });
  await advanceTime(200);
}
