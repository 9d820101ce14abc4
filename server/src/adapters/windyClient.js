export function createWindyClient() {
  return {};
}
