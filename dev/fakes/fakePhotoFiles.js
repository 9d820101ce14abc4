export const fakePhotoFiles = {
  // In a browser, the image picker and the manipulator return `blob:` URLs.
  readFile: async (uri) => (await fetch(uri)).arrayBuffer(),
};
