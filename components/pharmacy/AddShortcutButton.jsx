import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import Button from '@/components/ui/Button';
import { PHARMACY_TAB_URL } from '@/constants/links';
import { useDependencies } from '@/context/DependenciesProvider';

/**
 * Asks the launcher for a shortcut, or else opens the instructions. It claims no success, because
 * the launcher shows its own prompt and does not report the answer.
 */
export default function AddShortcutButton() {
	const { t } = useTranslation();
	const router = useRouter();
	const { shortcuts } = useDependencies();
	// The shortcut outlasts the link, so its label does not name one pharmacy.
	const shortcut = { id: 'pharmacy', label: t('common.tabs.pharmacy'), url: PHARMACY_TAB_URL };
	const openInstructions = () => router.navigate('/pharmacy-shortcut');

	const pinMutation = useMutation({
		async mutationFn() {
			const isRequested =
				shortcuts.canPinShortcut() && (await shortcuts.requestPinShortcut(shortcut));
			if (!isRequested) openInstructions();
		},
		onError: openInstructions,
	});

	return (
		<Button
			icon="apps-outline"
			label={t('pharmacy.shortcut.action')}
			variant="secondary"
			onPress={() => pinMutation.mutate()}
		/>
	);
}
