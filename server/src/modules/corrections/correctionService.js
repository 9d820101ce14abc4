export function createCorrectionService() {
  return {};
}
