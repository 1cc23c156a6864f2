import { useMutation } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/DependenciesProvider';
import { getUser } from '@/db/users';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useRequestMutation } from '@/hooks/useRequestMutation';

export function useProfileQuery() {
	return useDatabaseQuery({ queryKey: ['profile'], resources: ['users'], read: getUser });
}

export function useSyncState() {
	const { sync } = useServices();
	return useSyncExternalStore(sync.subscribe, sync.getState);
}

export function useCompleteOnboarding() {
	return useMutation({ mutationFn: useServices().session.completeOnboarding });
}

/**
 * `mutate(discardableCount)` uploads and signs out. If more than `discardableCount` records fail to
 * upload, the patient stays signed in and the result has their `pendingCount`.
 */
export function useSignOut() {
	const { session } = useServices();
	return useRequestMutation(async (discardableCount) => {
		const { pendingCount } = await session.signOut();
		if (pendingCount === 0 || pendingCount > discardableCount) return { pendingCount };
		return session.signOut({ shouldDiscardPending: true });
	});
}

export function useRequestDataDeletion() {
	const { t } = useTranslation();
	const { session } = useServices();
	return useRequestMutation(session.requestDataDeletion, t('privacy.deletion.success'));
}
