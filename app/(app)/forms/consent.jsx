import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import RequestErrorBanner from '@/components/account/RequestErrorBanner';
import TextList from '@/components/account/TextList';
import ConsentCategorySwitches from '@/components/pharmacy/ConsentCategorySwitches';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import ErrorText from '@/components/ui/ErrorText';
import SheetScreen from '@/components/ui/SheetScreen';
import Text from '@/components/ui/Text';
import { CONSENT_CATEGORIES } from '@/constants/consent';
import { useAcceptConsent } from '@/hooks/pharmacy';
import { useCloseScreen } from '@/hooks/useCloseScreen';

export default function ConsentScreen() {
	const { t } = useTranslation();
	const closeScreen = useCloseScreen();
	const consentMutation = useAcceptConsent();
	const [categories, setCategories] = useState(CONSENT_CATEGORIES);

	// The buttons follow the terms instead of sitting in the footer, so nobody accepts unseen text.
	return (
		<SheetScreen title={t('pharmacy.consent.title')}>
			<Text>{t('pharmacy.consent.introduction')}</Text>
			<ConsentCategorySwitches categories={categories} onChange={setCategories} />
			<Card>
				<Text role="heading" variant="label">
					{t('pharmacy.consent.termsTitle')}
				</Text>
				<TextList textKey="pharmacy.consent.terms" />
			</Card>
			<View className="gap-2.5">
				<RequestErrorBanner title={t('pharmacy.code.errorTitle')} error={consentMutation.error} />
				{categories.length === 0 ? (
					<ErrorText message={t('pharmacy.consent.categoryRequired')} />
				) : (
					<Button
						label={t('pharmacy.consent.accept')}
						isBusy={consentMutation.isPending}
						onPress={() => consentMutation.mutate(categories, { onSuccess: closeScreen })}
					/>
				)}
				{!consentMutation.isPending && (
					<Button label={t('pharmacy.consent.decline')} variant="secondary" onPress={closeScreen} />
				)}
			</View>
		</SheetScreen>
	);
}
