export function createCommentService() {
  return {};
}
