/** Records each push in `sentPushes`, oldest first. */
export function createFakePushSender({ clock }) {
  const sentPushes = [];

  return {
    sentPushes,

    async send(userToken, title, body, options) {
      sentPushes.push({ userToken, title, body, options, sentAt: clock.getCurrentTime() });
    },
  };
}
