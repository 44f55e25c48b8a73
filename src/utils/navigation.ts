import { router } from 'expo-router';

/** Goes home when there is no screen to return to, as after opening a link or a notification. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
