// partysocket copies each frame into a global MessageEvent, which React Native does not define.
globalThis.MessageEvent ??= class MessageEvent extends Event {
  constructor(type, { data } = {}) {
    super(type);
    this.data = data;
  }
};
