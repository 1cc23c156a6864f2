import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '@/components/ui/Button';

/** The buttons for voice entry and the report. */
export default function MeasurementActions({ kind }) {
	const { t } = useTranslation();
	const router = useRouter();

	return (
		<View className="flex-row flex-wrap gap-2.5">
			<Button
				label={t('voice.open')}
				aria-label={t('voice.openLabel')}
				icon="mic"
				variant="secondary"
				className="grow"
				onPress={() => router.navigate({ pathname: '/forms/voice', params: { kind } })}
			/>
			<Button
				label={t('report.open')}
				icon="document-text"
				variant="secondary"
				className="grow"
				onPress={() => router.navigate('/report')}
			/>
		</View>
	);
}
