import { router } from 'expo-router';

export function openAccount(userId: string): void {
  router.push(`/accounts/${userId}`);
}
