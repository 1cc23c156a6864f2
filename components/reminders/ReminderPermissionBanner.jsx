import { useTranslation } from 'react-i18next';

import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import {
	useReminderPermissionQuery,
	useReminderSettingsQuery,
	useRequestReminderPermission,
	useUpdateReminderSettings,
} from '@/hooks/reminders';

/** Says why this phone would not remind on time, with a button that fixes it. */
export default function ReminderPermissionBanner() {
	const { t } = useTranslation();
	const { data: settings } = useReminderSettingsQuery();
	const { data: permission } = useReminderPermissionQuery();
	const settingsMutation = useUpdateReminderSettings();
	const permissionMutation = useRequestReminderPermission();

	if (!settings || !permission) return null;
	if (!settings.isEnabled) {
		return (
			<Banner
				tone="muted"
				icon="notifications-off"
				message={t('reminders.banner.disabled.message')}
			>
				<Button
					variant="plain"
					label={t('reminders.banner.disabled.action')}
					onPress={() => settingsMutation.mutate({ isEnabled: true })}
				/>
			</Banner>
		);
	}
	if (permission === 'granted') return null;

	return (
		<Banner
			tone="caution"
			icon={permission === 'inexact' ? 'alarm' : 'notifications'}
			title={t(`reminders.banner.${permission}.title`)}
			message={t(`reminders.banner.${permission}.message`)}
		>
			<Button
				label={t(`reminders.banner.${permission}.action`)}
				isBusy={permissionMutation.isPending}
				onPress={() => permissionMutation.mutate(permission)}
			/>
		</Banner>
	);
}
