import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/DependenciesProvider';
import { getSharing } from '@/db/pharmacy';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useRequestMutation } from '@/hooks/useRequestMutation';

export function useSharingQuery() {
	return useDatabaseQuery({ queryKey: ['sharing'], resources: ['pharmacy'], read: getSharing });
}

/** Asks the server on every visit, because a cached log would hide the latest reads. */
export function useAccessLogQuery() {
	const { pharmacy } = useServices();
	return useQuery({ queryKey: ['accessLog'], queryFn: pharmacy.fetchAccessLog, gcTime: 0 });
}

/** `mutate(categories)` records the consent and generates its first connection code. */
export function useAcceptConsent() {
	const { pharmacy } = useServices();
	return useRequestMutation(async (categories) => {
		await pharmacy.acceptConsent(categories);
		await pharmacy.generateConnectionCode();
	});
}

export function useGenerateConnectionCode() {
	return useRequestMutation(useServices().pharmacy.generateConnectionCode);
}

export function useUnlinkPharmacy() {
	const { t } = useTranslation();
	const { pharmacy } = useServices();
	return useRequestMutation(pharmacy.unlinkPharmacy, t('pharmacy.unlink.success'));
}

export function useWithdrawConsent() {
	const { t } = useTranslation();
	const { pharmacy } = useServices();
	return useRequestMutation(pharmacy.withdrawConsent, t('pharmacy.withdrawal.success'));
}
