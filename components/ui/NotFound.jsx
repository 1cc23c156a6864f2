import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import { useHomeRoute } from '@/hooks/useHomeRoute';

export default function NotFound() {
	const { t } = useTranslation();
	const router = useRouter();
	const homeRoute = useHomeRoute();
	return (
		<EmptyState
			icon="search-outline"
			title={t('common.notFound.title')}
			message={t('common.notFound.message')}
		>
			<Button label={t('common.notFound.action')} onPress={() => router.dismissTo(homeRoute)} />
		</EmptyState>
	);
}
