import { useTranslation } from 'react-i18next';

import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';

export default function LoadError({ onRetry, children }) {
	const { t } = useTranslation();
	return (
		<EmptyState
			icon="alert-circle-outline"
			title={t('common.loadError.title')}
			message={t('common.loadError.message')}
		>
			<Button label={t('common.retry')} onPress={() => onRetry()} />
			{children}
		</EmptyState>
	);
}
