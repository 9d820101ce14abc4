export function createBlockService() {
  return {};
}
