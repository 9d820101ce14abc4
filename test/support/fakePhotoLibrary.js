import { randomUUID } from 'node:crypto';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { mockServer } from './mockServer';

jest.mock('expo-image-picker', () => ({
  getMediaLibraryPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** The markers for start of image, start of scan and end of image, around two bytes of data. */
export const JPEG_CONTENT = Buffer.from('ffd8ffda00021234ffd9', 'hex');

/** `filesByUri` holds each file's bytes, and `savedImages` the options of each re-encoding. */
export const fakePhotoLibrary = {};

function createManipulatorContext(sourceUri) {
  const imageOptions = {};

  async function saveAsync({ format }) {
    const uri = `${sourceUri}.${format}`;
    fakePhotoLibrary.filesByUri.set(uri, JPEG_CONTENT);
    fakePhotoLibrary.savedImages.push({ ...imageOptions, format });
    return { uri };
  }

  return {
    resize: (size) => Object.assign(imageOptions, size),
    renderAsync: async () => ({ saveAsync, release: jest.fn() }),
    release: jest.fn(),
  };
}

/** `statusAfterPrompt` is the user's answer to the system prompt. */
export function setPhotoPermission(status, statusAfterPrompt = status) {
  ImagePicker.getMediaLibraryPermissionsAsync.mockResolvedValue({
    status,
    granted: status === 'granted',
  });
  ImagePicker.requestMediaLibraryPermissionsAsync.mockImplementation(() => {
    setPhotoPermission(statusAfterPrompt);
    return ImagePicker.getMediaLibraryPermissionsAsync();
  });
}

/** Sets what the user selects in the picker. Each entry overrides fields of a valid photo. */
export function setPickedPhotos(photos) {
  const assets = photos.map(({ content = JPEG_CONTENT, ...fields }) => {
    const uri = `file:///cache/${randomUUID()}.jpg`;
    fakePhotoLibrary.filesByUri.set(uri, content);
    return { uri, fileName: 'tent.jpg', fileSize: 3_000_000, width: 4032, height: 3024, ...fields };
  });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
}

/** A library whose user grants the permission and selects one photo. */
export function resetPhotoLibrary() {
  Object.assign(fakePhotoLibrary, { filesByUri: new Map(), savedImages: [] });
  ImageManipulator.manipulate.mockImplementation(createManipulatorContext);
  setPhotoPermission('undetermined', 'granted');
  setPickedPhotos([{}]);
}

export function createTestPhoto() {
  const id = randomUUID();
  const url = `/photos/${id}`;
  return { id, url, thumbnailUrl: `${url}/thumbnail`, width: 1600, height: 1200 };
}

/** Makes the server accept uploads. Returns the array to which each new Photo is added. */
export function mockPhotoUploads() {
  const uploadedPhotos = [];
  mockServer.onPost('/photos').reply(() => {
    uploadedPhotos.push(createTestPhoto());
    return [201, uploadedPhotos.at(-1)];
  });
  return uploadedPhotos;
}
