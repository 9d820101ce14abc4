/** Returns the newest post of `kind` that matches `query`. */
export async function findPost(api, query, kind = 'board') {
  const { items } = await api.get('/posts', { params: { kind, query } });
  return items[0];
}

/** Returns the photos of the seed's "windy ridge" post as files for `attachFiles`. */
export async function downloadSamplePhotos(api) {
  const { photos } = await findPost(api, 'windy ridge');
  return Promise.all(
    photos.map(async (photo, index) => ({
      name: `photo-${index + 1}.jpg`,
      buffer: await api.get(photo.url, { responseType: 'arraybuffer' }),
    })),
  );
}

/** On the compose form, picks `files`, each `{ name, buffer }`. */
export async function attachFiles(page, t, files) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('photos.add') }).click();
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles(files.map((file) => ({ ...file, mimeType: 'image/jpeg' })));
}
