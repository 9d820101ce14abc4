export function createBookmarkService() {
  return {};
}
