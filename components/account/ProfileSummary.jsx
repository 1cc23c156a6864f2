import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import LinkRow from '@/components/ui/LinkRow';
import RowGroup from '@/components/ui/RowGroup';
import Text from '@/components/ui/Text';
import ValueRow from '@/components/ui/ValueRow';
import { useSessionState } from '@/hooks/useSessionState';

export default function ProfileSummary({ profile }) {
	const { t } = useTranslation();
	const router = useRouter();
	const { email } = useSessionState();

	return (
		<RowGroup>
			<View className="gap-0.5 p-4">
				<Text variant="title">{profile.displayName}</Text>
				<Text tone="muted">{email}</Text>
			</View>
			<ValueRow
				label={t('profile.birthYear')}
				value={profile.birthYear ?? t('profile.notProvided')}
			/>
			<ValueRow
				label={t('profile.allergies')}
				value={profile.allergies ?? t('profile.notProvided')}
			/>
			<LinkRow
				icon="create-outline"
				label={t('profile.edit')}
				onPress={() => router.navigate('/forms/profile')}
			/>
		</RowGroup>
	);
}
