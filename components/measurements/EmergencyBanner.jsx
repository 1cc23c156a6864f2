import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import ErrorText from '@/components/ui/ErrorText';
import { useDependencies } from '@/context/DependenciesProvider';

const SAMU_PHONE_NUMBER = '192';

export default function EmergencyBanner({ title, message }) {
	const { t } = useTranslation();
	const { dialer } = useDependencies();
	const [hasDialFailed, setHasDialFailed] = useState(false);

	return (
		<Banner tone="danger" icon="warning" title={title} message={message}>
			<Button
				label={t('measurements.emergency.call')}
				icon="call"
				variant="danger"
				onPress={() => dialer.dialNumber(SAMU_PHONE_NUMBER).catch(() => setHasDialFailed(true))}
			/>
			<ErrorText message={hasDialFailed ? t('measurements.emergency.callError') : null} />
		</Banner>
	);
}
