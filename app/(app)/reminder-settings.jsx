import { useTranslation } from 'react-i18next';

import ReminderSettings from '@/components/reminders/ReminderSettings';
import QueryContent from '@/components/ui/QueryContent';
import Screen from '@/components/ui/Screen';
import { useReminderSettingsQuery } from '@/hooks/reminders';

export default function ReminderSettingsScreen() {
	const { t } = useTranslation();
	const settingsQuery = useReminderSettingsQuery();

	return (
		<Screen title={t('reminders.settings.title')}>
			<QueryContent query={settingsQuery}>
				{(settings) => <ReminderSettings settings={settings} />}
			</QueryContent>
		</Screen>
	);
}
