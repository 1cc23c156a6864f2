import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import ProgressBar from '@/components/ui/ProgressBar';
import Text from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const STEPS = ['reading', 'printing', 'sharing'];

export default function ReportProgress({ step }) {
	const { t } = useTranslation();
	const label = t(`report.progress.${step}`);
	useAnnouncement(label);

	return (
		<View className="gap-1.5">
			<Text>{label}</Text>
			<ProgressBar label={label} fraction={(STEPS.indexOf(step) + 1) / STEPS.length} />
		</View>
	);
}
