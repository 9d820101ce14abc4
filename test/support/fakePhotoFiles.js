export function createFakePhotoFiles() {
  return {};
}
