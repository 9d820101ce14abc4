import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

const VARIANTS = ['image', 'thumbnail'];

/** Stores one JPEG file per photo and variant under `photoDirectory`. */
export function createPhotoStorage(photoDirectory) {
  // The first two characters of the id spread the files over 256 subdirectories.
  const getDirectory = (photoId) => join(photoDirectory, photoId.slice(0, 2));
  const getPath = (photoId, variant) => join(getDirectory(photoId), `${photoId}-${variant}.jpg`);

  return {
    /** @param {{ image: Buffer, thumbnail: Buffer }} files */
    async writeFiles(photoId, files) {
      await mkdir(getDirectory(photoId), { recursive: true });
      await Promise.all(
        VARIANTS.map((variant) => writeFile(getPath(photoId, variant), files[variant])),
      );
    },

    /** Returns null when the file does not exist. */
    async findFile(photoId, variant) {
      try {
        return await readFile(getPath(photoId, variant));
      } catch (error) {
        if (error.code === 'ENOENT') return null;
        throw error;
      }
    },

    async deleteFiles(photoId) {
      await Promise.all(VARIANTS.map((variant) => rm(getPath(photoId, variant), { force: true })));
    },
  };
}
