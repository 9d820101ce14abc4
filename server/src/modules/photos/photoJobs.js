export function createPhotoJobs({ photoService }) {
  return [
    {
      name: 'delete_unused_photos',
      schedule: '41 * * * *',
      runJob: () => photoService.deleteUnusedPhotos(),
    },
  ];
}
