export function createFakeWindyClient() {
  return {};
}
