export const fakePhotoFiles = {};
