import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import MeasurementDetails from '@/components/measurements/MeasurementDetails';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Icon from '@/components/ui/Icon';
import PendingSyncMarker from '@/components/ui/PendingSyncMarker';
import Text from '@/components/ui/Text';

/** The newest `measurement` of `kind`, which can be `null`, and the button that adds another. */
export default function LatestMeasurementCard({ kind, measurement, now }) {
	const { t } = useTranslation();
	const router = useRouter();
	const openRoute = (pathname) => router.navigate({ pathname, params: { kind } });

	return (
		<Card>
			<Pressable
				role="button"
				onPress={() => openRoute('/measurements')}
				className="min-h-12 gap-1 active:opacity-60"
			>
				<View className="flex-row items-center justify-between">
					<Text variant="label">{t(`measurements.kinds.${kind}`)}</Text>
					<Icon name="chevron-forward" tone="muted" size={20} />
				</View>
				{measurement ? (
					<MeasurementDetails measurement={measurement} now={now} />
				) : (
					<Text tone="muted">{t('measurements.empty.title')}</Text>
				)}
				{measurement?.isPendingSync && <PendingSyncMarker />}
			</Pressable>
			<Button
				label={t(`measurements.add.${kind}`)}
				icon="add"
				variant="secondary"
				onPress={() => openRoute('/forms/measurement')}
			/>
		</Card>
	);
}
