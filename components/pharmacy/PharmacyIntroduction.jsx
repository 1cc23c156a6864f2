import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import TextList from '@/components/account/TextList';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import EmptyState from '@/components/ui/EmptyState';
import Text from '@/components/ui/Text';

export default function PharmacyIntroduction() {
	const { t } = useTranslation();
	const router = useRouter();

	return (
		<>
			<EmptyState
				icon="storefront-outline"
				title={t('pharmacy.introduction.title')}
				message={t('pharmacy.introduction.message')}
			>
				<Button
					label={t('pharmacy.code.generate')}
					onPress={() => router.navigate('/forms/consent')}
				/>
			</EmptyState>
			<Card>
				<Text role="heading" variant="label">
					{t('pharmacy.introduction.stepsTitle')}
				</Text>
				<TextList textKey="pharmacy.introduction.steps" isNumbered />
			</Card>
		</>
	);
}
