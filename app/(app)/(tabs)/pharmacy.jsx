import LostSessionBanner from '@/components/account/LostSessionBanner';
import RouteList from '@/components/account/RouteList';
import LinkedPharmacy from '@/components/pharmacy/LinkedPharmacy';
import PendingConnection from '@/components/pharmacy/PendingConnection';
import PharmacyIntroduction from '@/components/pharmacy/PharmacyIntroduction';
import { ACCESS_LOG_LINK, PRIVACY_NOTICE_LINK } from '@/components/privacy/privacyLinks';
import QueryContent from '@/components/ui/QueryContent';
import Screen from '@/components/ui/Screen';
import { useSharingQuery } from '@/hooks/pharmacy';
import { getSharingStatus } from '@/lib/sharing';

const COMPONENT_BY_STATUS = {
	unlinked: PharmacyIntroduction,
	pending: PendingConnection,
	linked: LinkedPharmacy,
};

export default function PharmacyScreen() {
	const sharingQuery = useSharingQuery();
	const status = sharingQuery.data && getSharingStatus(sharingQuery.data);
	const StatusContent = COMPONENT_BY_STATUS[status];

	// The key scrolls back to the top when the status changes.
	return (
		<Screen key={status}>
			<LostSessionBanner />
			<QueryContent query={sharingQuery}>
				{(sharing) => <StatusContent sharing={sharing} />}
			</QueryContent>
			<RouteList links={[ACCESS_LOG_LINK, PRIVACY_NOTICE_LINK]} />
		</Screen>
	);
}
