import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

/** Hermes has no `crypto.getRandomValues`, which uuid uses by default. */
export function createId() {
  return v4({ rng: () => getRandomBytes(16) });
}
