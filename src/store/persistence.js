import AsyncStorage from '@react-native-async-storage/async-storage';
import { RehydrateError, rememberEnhancer } from 'redux-remember';

export const STORAGE_KEY_PREFIX = 'pitchlight.';

/** Raise it when a stored slice changes shape, and convert the older versions in parseSlice. */
const FORMAT_VERSION = 1;

export function serializeSlice(state) {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, state });
}

function parseSlice(text, sliceName) {
  const { formatVersion, state } = JSON.parse(text);
  if (formatVersion !== FORMAT_VERSION) {
    throw new Error(
      `${sliceName} must have formatVersion ${FORMAT_VERSION}, found ${formatVersion}`,
    );
  }
  return state;
}

/** Returns a store enhancer that keeps each of `slices` under its own AsyncStorage key. */
export function createPersistence(slices, onReadError) {
  return rememberEnhancer(
    AsyncStorage,
    slices.map((slice) => slice.name),
    {
      prefix: STORAGE_KEY_PREFIX,
      serialize: serializeSlice,
      unserialize: parseSlice,
      errorHandler: (error) =>
        error instanceof RehydrateError ? onReadError(error) : console.error(error),
    },
  );
}
