import RouteList from '@/components/account/RouteList';
import LinkedPharmacy from '@/components/pharmacy/LinkedPharmacy';
import PendingConnection from '@/components/pharmacy/PendingConnection';
import PharmacyIntroduction from '@/components/pharmacy/PharmacyIntroduction';
import { ACCESS_LOG_LINK, PRIVACY_NOTICE_LINK } from '@/components/privacy/privacyLinks';
import QueryContent from '@/components/ui/QueryContent';
import Screen from '@/components/ui/Screen';
import { useSharingQuery } from '@/hooks/pharmacy';
import { getSharingStatus } from '@/lib/sharing';

function renderSharingState(sharing) {
	const status = getSharingStatus(sharing);
	if (status === 'linked') return <LinkedPharmacy sharing={sharing} />;
	if (status === 'pending') return <PendingConnection sharing={sharing} />;
	return <PharmacyIntroduction />;
}

export default function PharmacyScreen() {
	const sharingQuery = useSharingQuery();
	return (
		<Screen>
			<QueryContent query={sharingQuery}>{renderSharingState}</QueryContent>
			<RouteList links={[ACCESS_LOG_LINK, PRIVACY_NOTICE_LINK]} />
		</Screen>
	);
}
