import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import ProgressBar from '@/components/ui/ProgressBar';
import Screen from '@/components/ui/Screen';
import Text from '@/components/ui/Text';

const STEP_COUNT = 3;

export default function OnboardingStep({ stepNumber, title, children }) {
	const { t } = useTranslation();
	const progressLabel = t('auth.onboarding.progress', { stepNumber, stepCount: STEP_COUNT });

	return (
		<Screen title={progressLabel}>
			<View className="gap-4">
				<ProgressBar label={progressLabel} fraction={stepNumber / STEP_COUNT} />
				<Text role="heading" variant="title">
					{title}
				</Text>
				{children}
			</View>
		</Screen>
	);
}
