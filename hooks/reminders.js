import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDependencies, useServices } from '@/context/DependenciesProvider';
import { getReminderSettings } from '@/db/reminderSettings';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

const PERMISSION_QUERY_KEY = ['reminderPermission'];

export function useReminderSettingsQuery() {
	return useDatabaseQuery({
		queryKey: ['reminderSettings'],
		resources: ['reminderSettings'],
		read: getReminderSettings,
	});
}

export function useUpdateReminderSettings() {
	const { reminders } = useServices();
	return useMutation({ mutationFn: reminders.updateSettings });
}

/**
 * Queries `granted`, `undetermined`, `denied` or, when only exact alarms are denied, `inexact`.
 * It refetches on foreground, because the patient changes both in the system settings.
 */
export function useReminderPermissionQuery() {
	const { notifier, lifecycle } = useDependencies();
	const query = useQuery({
		queryKey: PERMISSION_QUERY_KEY,
		staleTime: 0,
		async queryFn() {
			const status = await notifier.getPermissionStatus();
			return status === 'granted' && !notifier.canScheduleExactAlarms() ? 'inexact' : status;
		},
	});

	const { refetch } = query;
	useEffect(() => lifecycle.subscribeToForeground(() => refetch()), [lifecycle, refetch]);
	return query;
}

/**
 * Takes the queried permission, and shows the system prompt or page that grants it. Without one, it
 * opens the app's page in the system settings.
 */
export function useRequestReminderPermission() {
	const { notifier } = useDependencies();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn(permission) {
			if (permission === 'undetermined') return notifier.requestPermission();
			if (permission === 'inexact') return notifier.openExactAlarmSettings();
			return notifier.openNotificationSettings();
		},
		onSuccess: () => queryClient.invalidateQueries({ queryKey: PERMISSION_QUERY_KEY }),
	});
}
