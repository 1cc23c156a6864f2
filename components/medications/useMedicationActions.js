import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';

import { useConfirmation } from '@/components/ui/ConfirmationProvider';
import { useServices } from '@/context/DependenciesProvider';

/** Returns the edit, pause or resume, and delete actions for a medication overview. */
export function useMedicationActions({ medication: { id, name }, state }, onDeleted) {
	const { t } = useTranslation();
	const router = useRouter();
	const { medications } = useServices();
	const requestConfirmation = useConfirmation();

	const showToast = (key) => Toast.show({ type: 'success', text1: t(key, { name }) });
	const pause = useMutation({
		mutationFn: () => medications.pauseMedication(id),
		onSuccess: () => showToast('medications.actions.paused'),
	});
	const resume = useMutation({
		mutationFn: () => medications.resumeMedication(id),
		onSuccess: () => showToast('medications.actions.resumed'),
	});
	const deletion = useMutation({
		mutationFn: (medicationId) => medications.deleteMedication(medicationId),
		onSuccess: onDeleted,
	});

	async function deleteMedication() {
		const isConfirmed = await requestConfirmation({
			title: t('medications.actions.deleteTitle', { name }),
			message: t('medications.actions.deleteMessage'),
			confirmLabel: t('medications.actions.deleteConfirm'),
			isDestructive: true,
		});
		// The list can recycle this row for another medication while the prompt is open.
		if (isConfirmed) deletion.mutate(id);
	}

	return [
		{
			label: t('common.edit'),
			icon: 'create-outline',
			onPress: () => router.navigate({ pathname: '/forms/medication', params: { id } }),
		},
		state === 'active' && {
			label: t('medications.actions.pause'),
			icon: 'pause-outline',
			onPress: () => pause.mutate(),
		},
		state === 'paused' && {
			label: t('medications.actions.resume'),
			icon: 'play-outline',
			onPress: () => resume.mutate(),
		},
		{
			label: t('common.delete'),
			icon: 'trash-outline',
			isDestructive: true,
			onPress: deleteMedication,
		},
	].filter(Boolean);
}
