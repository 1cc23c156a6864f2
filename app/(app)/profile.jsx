import { useTranslation } from 'react-i18next';

import DisclaimerCard from '@/components/account/DisclaimerCard';
import LostSessionBanner from '@/components/account/LostSessionBanner';
import ProfileSummary from '@/components/account/ProfileSummary';
import RouteList from '@/components/account/RouteList';
import SignOutButton from '@/components/account/SignOutButton';
import SyncStatusCard from '@/components/account/SyncStatusCard';
import ConsentCard from '@/components/privacy/ConsentCard';
import { ACCESS_LOG_LINK, PRIVACY_NOTICE_LINK } from '@/components/privacy/privacyLinks';
import WithdrawConsentButton from '@/components/privacy/WithdrawConsentButton';
import QueryContent from '@/components/ui/QueryContent';
import Screen from '@/components/ui/Screen';
import SectionTitle from '@/components/ui/SectionTitle';
import Text from '@/components/ui/Text';
import { useProfileQuery } from '@/hooks/account';
import { useSharingQuery } from '@/hooks/pharmacy';

const FEATURE_LINKS = [
	{
		href: '/reminder-settings',
		icon: 'notifications-outline',
		labelKey: 'profile.reminderSettings',
	},
	{ href: '/report', icon: 'document-text-outline', labelKey: 'profile.report' },
];

const PRIVACY_LINKS = [
	ACCESS_LOG_LINK,
	{ href: '/data-export', icon: 'download-outline', labelKey: 'dataExport.title' },
	PRIVACY_NOTICE_LINK,
	{
		href: '/data-deletion',
		icon: 'trash-outline',
		labelKey: 'privacy.deletion.link',
		isDestructive: true,
	},
];

export default function ProfileScreen() {
	const { t } = useTranslation();
	const profileQuery = useProfileQuery();
	const sharingQuery = useSharingQuery();

	return (
		<Screen title={t('common.tabs.profile')}>
			<LostSessionBanner />
			<QueryContent query={profileQuery}>
				{/* Sign-out empties the database just before this screen is removed. */}
				{(profile) => profile && <ProfileSummary profile={profile} />}
			</QueryContent>
			<RouteList links={FEATURE_LINKS} />

			<SectionTitle>{t('sync.title')}</SectionTitle>
			<SyncStatusCard />

			<SectionTitle>{t('profile.privacyTitle')}</SectionTitle>
			<QueryContent query={sharingQuery}>
				{({ consent }) => (
					<ConsentCard consent={consent}>{consent && <WithdrawConsentButton />}</ConsentCard>
				)}
			</QueryContent>
			<RouteList links={PRIVACY_LINKS} />

			<SectionTitle>{t('profile.aboutTitle')}</SectionTitle>
			<DisclaimerCard />
			<Text variant="caption" tone="muted" className="px-4 pb-3">
				{t('profile.catalogCredit')}
			</Text>
			<SignOutButton />
		</Screen>
	);
}
