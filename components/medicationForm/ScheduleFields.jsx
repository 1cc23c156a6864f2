import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import ChoiceField from '@/components/fields/ChoiceField';
import DateTimeField from '@/components/fields/DateTimeField';
import TextField from '@/components/fields/TextField';
import TimesField from '@/components/medicationForm/TimesField';
import WeekdaysField from '@/components/medicationForm/WeekdaysField';
import Button from '@/components/ui/Button';
import { DOSE_UNITS } from '@/constants/records';
import { getVisibleFields } from '@/lib/medicationForm';
import { SCHEDULE_KINDS } from '@/lib/scheduleKind';

const COMMON_KINDS = ['daily', 'weekdays'];
const COURSE_INTERVAL_HOURS = [4, 6, 8, 12, 24];

export default function ScheduleFields() {
	const { t } = useTranslation('translation', { keyPrefix: 'medications' });
	const [scheduleKind, hasAmountByTime, doseUnit] = useWatch({
		name: ['scheduleKind', 'hasAmountByTime', 'doseUnit'],
	});
	const [hasAllKinds, setHasAllKinds] = useState(
		scheduleKind !== null && !COMMON_KINDS.includes(scheduleKind),
	);
	const visibleFields = getVisibleFields({ scheduleKind, hasAmountByTime });
	const kinds = hasAllKinds ? SCHEDULE_KINDS : COMMON_KINDS;

	return (
		<>
			<ChoiceField
				name="doseUnit"
				label={t('form.doseUnit')}
				options={DOSE_UNITS.map((value) => ({ value, label: t(`units.${value}`) }))}
			/>
			{visibleFields.doseAmount && (
				<TextField
					name="doseAmount"
					inputMode="decimal"
					label={t('form.doseAmount')}
					hint={doseUnit === 'comprimido' && t('form.doseAmountHint')}
				/>
			)}
			<View>
				<ChoiceField
					name="scheduleKind"
					label={t('form.scheduleKind')}
					options={kinds.map((value) => ({ value, label: t(`form.scheduleKinds.${value}`) }))}
				/>
				{!hasAllKinds && (
					<Button
						variant="plain"
						icon="chevron-down"
						className="self-start px-0"
						label={t('form.moreScheduleKinds')}
						onPress={() => setHasAllKinds(true)}
					/>
				)}
			</View>
			{visibleFields.weekdays && <WeekdaysField />}
			{visibleFields.intervalDays && (
				<TextField
					name="intervalDays"
					inputMode="numeric"
					label={t('form.intervalDays')}
					hint={t('form.intervalDaysHint')}
				/>
			)}
			{visibleFields.intervalHours && (
				<>
					<ChoiceField
						name="intervalHours"
						label={t('form.intervalHours')}
						options={COURSE_INTERVAL_HOURS.map((hours) => ({
							value: hours,
							label: t('form.intervalHoursOption', { hours }),
						}))}
					/>
					<TextField name="courseDayCount" inputMode="numeric" label={t('form.courseDayCount')} />
					<DateTimeField name="startDate" mode="date" label={t('form.firstDate')} />
					<DateTimeField name="firstTime" mode="time" label={t('form.firstTime')} />
				</>
			)}
			{visibleFields.times && (
				<>
					<TimesField hasAmountByTime={hasAmountByTime} />
					<DateTimeField name="startDate" mode="date" label={t('form.startDate')} />
					<DateTimeField name="endDate" mode="date" isOptional label={t('form.endDate')} />
				</>
			)}
		</>
	);
}
