/** AsyncStorage as the first release left it, for a client and the professional whom they booked. */
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SignedIn } from '@/api';

import clientStorage from './fixtures/clientStorageV1.json';
import professionalStorage from './fixtures/professionalStorageV1.json';

export const STORAGE_V1 = { client: clientStorage, professional: professionalStorage };

export const STORED_IDS = {
  professional: 'd3b44946-e346-4cea-9a7a-c5ac9870ba79',
  openRequest: 'c3bf691e-2618-4e53-aeae-ef1196bc58ad',
  bookedRequest: 'e80eaf73-e7fe-49ef-9d4d-4c0e299fab19',
  upcomingAppointment: '0f6cbeac-0779-45c6-9f54-04a4bc9ca11e',
  pastAppointment: '52379493-627e-4124-a537-442aec7ccbbe',
};

/** When the fixtures were captured, by the server's clock. */
export const CAPTURE_TIME = Date.parse('2027-01-11T09:10:00Z');

/** Returns the stored account's session, whose token no server accepts. */
export async function loadStorageV1(role: keyof typeof STORAGE_V1) {
  const storage = STORAGE_V1[role];
  await AsyncStorage.multiSet(
    Object.entries(storage).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  return { token: 'token', user: storage.signedInAccount } as SignedIn;
}
