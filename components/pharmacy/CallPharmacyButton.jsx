import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';

import Button from '@/components/ui/Button';
import { useDependencies } from '@/context/DependenciesProvider';
import { useSharingQuery } from '@/hooks/pharmacy';

/** Dials the linked pharmacy. Renders nothing without one. Props go to `Button`. */
export default function CallPharmacyButton(buttonProps) {
	const { t } = useTranslation();
	const { dialer } = useDependencies();
	const phone = useSharingQuery().data?.pharmacy?.phone;
	if (!phone) return null;

	// A tablet has no dialer, so the patient gets the number to call from elsewhere.
	const showNumber = () => Toast.show({ type: 'error', text1: t('pharmacy.callError', { phone }) });

	return (
		<Button
			icon="call"
			label={t('pharmacy.call')}
			onPress={() => dialer.dialNumber(phone).catch(showNumber)}
			{...buttonProps}
		/>
	);
}
