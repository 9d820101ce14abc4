export const fakeFileSharing = {};
