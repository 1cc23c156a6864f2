import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import IdentityFields from '@/components/account/IdentityFields';
import TextField from '@/components/fields/TextField';
import FormScreen from '@/components/ui/FormScreen';
import { useServices } from '@/context/DependenciesProvider';
import { useNow } from '@/hooks/useNow';
import { createProfileSchema } from '@/schemas/profile';

export default function ProfileForm({ profile }) {
	const { t } = useTranslation();
	const { session } = useServices();
	const now = useNow();
	const form = useForm({
		resolver: zodResolver(createProfileSchema(now)),
		defaultValues: {
			displayName: profile.displayName,
			birthYear: String(profile.birthYear ?? ''),
			allergies: profile.allergies ?? '',
		},
	});

	return (
		<FormScreen title={t('profile.formTitle')} form={form} onSubmit={session.updateProfile}>
			<IdentityFields />
			<TextField
				name="allergies"
				label={t('profile.allergies')}
				hint={t('profile.allergiesHint')}
				isOptional
				multiline
			/>
		</FormScreen>
	);
}
