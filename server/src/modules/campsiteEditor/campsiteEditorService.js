export function createCampsiteEditorService() {
  return {};
}
