import { fakePhotoLibrary, resetPhotoLibrary } from './fakePhotoLibrary';

/** Reads the files of a new, empty fake photo library. */
export function createFakePhotoFiles() {
  resetPhotoLibrary();
  return {
    async readFile(uri) {
      const content = fakePhotoLibrary.filesByUri.get(uri);
      if (!content) throw new Error(`No file exists at ${uri}`);
      return Uint8Array.from(content).buffer;
    },
  };
}
