import { useRouter } from 'expo-router';

/** Returns a function that goes back, or to Today when a deep link opened this screen. */
export function useCloseScreen() {
	const router = useRouter();
	return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
