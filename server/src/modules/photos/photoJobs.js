export function createPhotoJobs() {
  return [];
}
