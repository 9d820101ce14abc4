import { File } from 'expo-file-system';

export const photoFiles = {
  /** Resolves to the content of a `file:` URI as an ArrayBuffer. */
  readFile: async (uri) => new File(uri).arrayBuffer(),
};
