export function createPostService() {
  return {};
}
