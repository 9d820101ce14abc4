import { createJpegFile } from './imageFiles.js';
import { testServer } from './testServer.js';

/** Returns a Photo that is an unattached upload of `member`. */
export async function createTestPhoto(member) {
  return testServer.photoService.createPhoto(member.id, await createJpegFile());
}
