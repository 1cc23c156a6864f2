import { useSessionState } from '@/hooks/useSessionState';

const HOME_ROUTE_BY_STATUS = {
	signedOut: '/welcome',
	restoring: '/restore',
	onboarding: '/onboarding',
	ready: '/',
};

/** Returns the first route that the session's status allows. The router ignores any other. */
export function useHomeRoute() {
	return HOME_ROUTE_BY_STATUS[useSessionState().status];
}
