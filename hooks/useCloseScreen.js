import { useRouter } from 'expo-router';

import { useHomeRoute } from '@/hooks/useHomeRoute';

/** Returns a function that goes back, or to the home route when a deep link opened this screen. */
export function useCloseScreen() {
	const router = useRouter();
	const homeRoute = useHomeRoute();
	return () => (router.canGoBack() ? router.back() : router.replace(homeRoute));
}
