import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import DestructiveRequestButton from '@/components/account/DestructiveRequestButton';
import AddShortcutButton from '@/components/pharmacy/AddShortcutButton';
import CallPharmacyButton from '@/components/pharmacy/CallPharmacyButton';
import PharmacyLogo from '@/components/pharmacy/PharmacyLogo';
import ConsentCard from '@/components/privacy/ConsentCard';
import Badge from '@/components/ui/Badge';
import Banner from '@/components/ui/Banner';
import Card from '@/components/ui/Card';
import RowGroup from '@/components/ui/RowGroup';
import SectionTitle from '@/components/ui/SectionTitle';
import Text from '@/components/ui/Text';
import ValueRow from '@/components/ui/ValueRow';
import { useUnlinkPharmacy } from '@/hooks/pharmacy';
import { formatDate } from '@/lib/format';

/** `pharmacy` is `null` until the pharmacy's system has written its profile. */
export default function LinkedPharmacy({ sharing: { link, pharmacy, consent } }) {
	const { t } = useTranslation();
	const unlinkMutation = useUnlinkPharmacy();
	const { name = t('pharmacy.unnamed'), logoUrl, addressLine, phone, team = [] } = pharmacy ?? {};

	return (
		<>
			<Card>
				<View className="items-center gap-1.5 pb-1.5">
					<PharmacyLogo logoUrl={logoUrl} />
					<Text role="heading" variant="title" className="text-center">
						{name}
					</Text>
					{pharmacy && (
						<View>
							<Text tone="muted" className="text-center">
								{addressLine}
							</Text>
							<Text tone="muted" className="text-center">
								{phone}
							</Text>
						</View>
					)}
					<Badge
						tone="success"
						icon="checkmark-circle"
						label={t('pharmacy.linked.since', { date: formatDate(link.linkedAt) })}
						className="self-center"
					/>
				</View>
				<CallPharmacyButton />
				<AddShortcutButton />
			</Card>
			{team.length > 0 && (
				<>
					<SectionTitle>{t('pharmacy.linked.teamTitle')}</SectionTitle>
					<RowGroup>
						{team.map((member, index) => (
							<ValueRow key={index} label={member.role} value={member.name} />
						))}
					</RowGroup>
				</>
			)}
			<Banner message={t('pharmacy.linked.notRealTime')} />
			<SectionTitle>{t('pharmacy.linked.sharingTitle')}</SectionTitle>
			<ConsentCard consent={consent}>
				<DestructiveRequestButton mutation={unlinkMutation} textKey="pharmacy.unlink" />
			</ConsentCard>
		</>
	);
}
