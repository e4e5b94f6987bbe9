import { router } from 'expo-router';

/** Goes to the previous screen, or to the user's home if a link opened this one directly. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
