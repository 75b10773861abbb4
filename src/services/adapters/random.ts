import { getRandomBytes, randomUUID } from 'expo-crypto';

import type { RandomSource } from '@/services/types';

export const random: RandomSource = {
  createId: randomUUID,
  createSeed: () => new DataView(getRandomBytes(Uint32Array.BYTES_PER_ELEMENT).buffer).getUint32(0),
};
