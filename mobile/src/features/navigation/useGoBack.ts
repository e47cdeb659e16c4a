import { useRouter } from 'expo-router';

/** Returns to the previous screen, or to Home when a link opened this one directly. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
