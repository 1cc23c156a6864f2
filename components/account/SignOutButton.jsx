import { useTranslation } from 'react-i18next';

import RequestErrorBanner from '@/components/account/RequestErrorBanner';
import Button from '@/components/ui/Button';
import { useConfirmation } from '@/components/ui/ConfirmationProvider';
import { useSignOut } from '@/hooks/account';

/** Signs out after a confirmation, and after a second one if that would discard pending records. */
export default function SignOutButton({ label, variant = 'dangerSecondary' }) {
	const { t } = useTranslation();
	const requestConfirmation = useConfirmation();
	const signOutMutation = useSignOut();
	const promptOptions = { cancelLabel: t('auth.signOut.cancel'), isDestructive: true };

	async function confirmDiscard({ pendingCount }) {
		if (pendingCount === 0) return;
		const isConfirmed = await requestConfirmation({
			...promptOptions,
			title: t('auth.signOut.pendingTitle', { count: pendingCount }),
			message: t('auth.signOut.pendingMessage'),
			confirmLabel: t('auth.signOut.pendingConfirm', { count: pendingCount }),
		});
		if (isConfirmed) signOutMutation.mutate({ shouldDiscardPending: true });
	}

	async function confirmSignOut() {
		const isConfirmed = await requestConfirmation({
			...promptOptions,
			title: t('auth.signOut.title'),
			message: t('auth.signOut.message'),
			confirmLabel: t('auth.signOut.confirm'),
		});
		if (isConfirmed) signOutMutation.mutate({}, { onSuccess: confirmDiscard });
	}

	return (
		<>
			<RequestErrorBanner title={t('auth.signOut.errorTitle')} error={signOutMutation.error} />
			<Button
				label={label ?? t('auth.signOut.action')}
				variant={variant}
				isBusy={signOutMutation.isPending}
				onPress={confirmSignOut}
			/>
		</>
	);
}
