import { useTranslation } from 'react-i18next';

import AlertBanner from '@/components/measurements/AlertBanner';
import MeasurementDetails from '@/components/measurements/MeasurementDetails';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import SheetScreen from '@/components/ui/SheetScreen';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useNow } from '@/hooks/useNow';

/** Replaces the form when the saved `measurement` has an alert, and stays until it is dismissed. */
export default function SavedAlertSheet({ measurement }) {
	const { t } = useTranslation();
	const closeScreen = useCloseScreen();
	const now = useNow();

	return (
		<SheetScreen
			title={t('measurements.form.savedTitle')}
			footer={<Button label={t('common.done')} variant="secondary" onPress={closeScreen} />}
		>
			<AlertBanner measurement={measurement} now={now} />
			<Card>
				<MeasurementDetails measurement={measurement} now={now} />
			</Card>
		</SheetScreen>
	);
}
