import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import RequestErrorBanner from '@/components/account/RequestErrorBanner';
import ConnectionCodeCard from '@/components/pharmacy/ConnectionCodeCard';
import ConsentCard from '@/components/privacy/ConsentCard';
import WithdrawConsentButton from '@/components/privacy/WithdrawConsentButton';
import Button from '@/components/ui/Button';
import { CONSENT_VERSION } from '@/constants/consent';
import { useGenerateConnectionCode } from '@/hooks/pharmacy';

export default function PendingConnection({ sharing: { consent, connectionCode, clockOffsetMs } }) {
	const { t } = useTranslation();
	const router = useRouter();
	const generationMutation = useGenerateConnectionCode();

	function regenerateCode() {
		// An update of the app can change the consent text while a code is stored.
		if (consent?.version === CONSENT_VERSION) generationMutation.mutate();
		else router.navigate('/forms/consent');
	}

	return (
		<>
			<ConnectionCodeCard
				code={connectionCode.code}
				expiresAt={connectionCode.expiresAt - clockOffsetMs}
			/>
			<RequestErrorBanner title={t('pharmacy.code.errorTitle')} error={generationMutation.error} />
			<Button
				icon="refresh"
				label={t('pharmacy.code.regenerate')}
				accessibilityHint={t('pharmacy.code.regenerateHint')}
				variant="secondary"
				isBusy={generationMutation.isPending}
				onPress={regenerateCode}
			/>
			<ConsentCard consent={consent}>
				<WithdrawConsentButton />
			</ConsentCard>
		</>
	);
}
