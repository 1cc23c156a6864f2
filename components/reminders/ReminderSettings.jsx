import { useTranslation } from 'react-i18next';

import ReminderPermissionBanner from '@/components/reminders/ReminderPermissionBanner';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import RowGroup from '@/components/ui/RowGroup';
import SectionTitle from '@/components/ui/SectionTitle';
import SwitchRow from '@/components/ui/SwitchRow';
import Text from '@/components/ui/Text';
import { useRequestReminderPermission, useUpdateReminderSettings } from '@/hooks/reminders';

export default function ReminderSettings({ settings }) {
	const { t } = useTranslation();
	const settingsMutation = useUpdateReminderSettings();
	const permissionMutation = useRequestReminderPermission();

	const renderSwitch = (name) => (
		<SwitchRow
			label={t(`reminders.settings.${name}.label`)}
			description={t(`reminders.settings.${name}.description`)}
			value={settings[name]}
			onChange={(value) => settingsMutation.mutate({ [name]: value })}
		/>
	);

	return (
		<>
			<RowGroup>{renderSwitch('isEnabled')}</RowGroup>
			{settings.isEnabled && (
				<>
					<ReminderPermissionBanner />
					<RowGroup>
						{renderSwitch('hasFollowUp')}
						{renderSwitch('hasMedicationNames')}
					</RowGroup>
					<SectionTitle>{t('reminders.help.title')}</SectionTitle>
					<Card>
						<Text>{t('reminders.help.phoneSettings')}</Text>
						<Text>{t('reminders.help.openOften')}</Text>
						<Button
							variant="secondary"
							label={t('reminders.help.action')}
							onPress={() => permissionMutation.mutate()}
						/>
					</Card>
				</>
			)}
		</>
	);
}
