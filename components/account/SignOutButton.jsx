import { useTranslation } from 'react-i18next';

import RequestErrorBanner from '@/components/account/RequestErrorBanner';
import Button from '@/components/ui/Button';
import { useConfirmation } from '@/components/ui/ConfirmationProvider';
import { useSignOut, useSyncState } from '@/hooks/account';

/** Signs out after a confirmation, which counts the pending records that could be lost. */
export default function SignOutButton({ label, variant = 'dangerSecondary' }) {
	const { t } = useTranslation();
	const requestConfirmation = useConfirmation();
	const syncState = useSyncState();
	const signOutMutation = useSignOut();

	// The count is in the first prompt, because a double tap could confirm a second one unread.
	async function confirmSignOut(pendingCount) {
		const isConfirmed = await requestConfirmation({
			title: t('auth.signOut.title', { count: pendingCount }),
			message: t('auth.signOut.message', { count: pendingCount }),
			confirmLabel: t('auth.signOut.confirm', { count: pendingCount }),
			cancelLabel: t('auth.signOut.cancel'),
			isDestructive: true,
		});
		if (!isConfirmed) return;
		signOutMutation.mutate(pendingCount, {
			onSuccess(result) {
				if (result.pendingCount > 0) confirmSignOut(result.pendingCount);
			},
		});
	}

	return (
		<>
			<RequestErrorBanner title={t('auth.signOut.errorTitle')} error={signOutMutation.error} />
			<Button
				label={label ?? t('auth.signOut.action')}
				variant={variant}
				isBusy={signOutMutation.isPending}
				onPress={() => confirmSignOut(syncState.pendingCount)}
			/>
		</>
	);
}
