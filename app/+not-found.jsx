import { useTranslation } from 'react-i18next';

import NotFound from '@/components/ui/NotFound';
import Screen from '@/components/ui/Screen';

export default function NotFoundScreen() {
	const { t } = useTranslation();
	return (
		<Screen title={t('common.appName')}>
			<NotFound />
		</Screen>
	);
}
