import DestructiveRequestButton from '@/components/account/DestructiveRequestButton';
import { useWithdrawConsent } from '@/hooks/pharmacy';

export default function WithdrawConsentButton() {
	const withdrawalMutation = useWithdrawConsent();
	return <DestructiveRequestButton mutation={withdrawalMutation} textKey="pharmacy.withdrawal" />;
}
