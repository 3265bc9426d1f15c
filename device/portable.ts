import AsyncStorage from '@react-native-async-storage/async-storage';
import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';

import type { CoreServices } from '@/core/services';

/** The services whose libraries run in a browser just as they do on a phone. */
export const portableServices: Pick<CoreServices, 'keyValues' | 'newId' | 'now' | 'sha256'> = {
  keyValues: AsyncStorage,
  newId: randomUUID,
  now: () => Date.now(),
  sha256: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>),
};
