import { useTranslation } from 'react-i18next';

import ProfileForm from '@/components/account/ProfileForm';
import RecordSheet from '@/components/ui/RecordSheet';
import { useProfileQuery } from '@/hooks/account';

export default function ProfileFormScreen() {
	const { t } = useTranslation();
	const profileQuery = useProfileQuery();
	return (
		<RecordSheet title={t('profile.formTitle')} query={profileQuery}>
			{(profile) => <ProfileForm profile={profile} />}
		</RecordSheet>
	);
}
