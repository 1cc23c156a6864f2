import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import Badge from '@/components/ui/Badge';
import Card from '@/components/ui/Card';
import Icon from '@/components/ui/Icon';
import IconButton from '@/components/ui/IconButton';
import Text from '@/components/ui/Text';
import { BACKGROUND_CLASS_BY_TONE } from '@/components/ui/tones';
import { capitalizeText, formatWithPattern } from '@/lib/format';

const STYLE_BY_OUTCOME = {
	complete: { tone: 'success', icon: 'checkmark' },
	partial: { tone: 'caution', icon: 'contrast' },
	none: { tone: 'danger', icon: 'close' },
};

function CalendarDay({ day, isSelected, onPress }) {
	const { t } = useTranslation();
	const { dayOfMonth, outcome } = day;
	const style = STYLE_BY_OUTCOME[outcome];
	const backgroundClass = style ? BACKGROUND_CLASS_BY_TONE[style.tone] : 'bg-card';

	return (
		<Pressable
			role="button"
			aria-label={t('medications.history.dayLabel', {
				dayOfMonth,
				outcome: t(`medications.history.outcomes.${outcome}`),
			})}
			aria-selected={isSelected}
			onPress={onPress}
			className={`min-h-14 items-center rounded-xl border-2 pt-1 active:opacity-60 ${backgroundClass} ${isSelected ? 'border-tint' : 'border-card'}`}
		>
			<Text variant="caption" tone={style?.tone ?? 'muted'} className="font-semibold">
				{dayOfMonth}
			</Text>
			{style && <Icon name={style.icon} tone={style.tone} size={18} />}
		</Pressable>
	);
}

/** Draws the `weeks` of `buildCalendarWeeks`. `onMoveMonth` receives -1 or 1. */
export default function DoseCalendar({
	monthStart,
	weeks,
	selectedDay,
	hasNextMonth,
	onSelectDay,
	onMoveMonth,
}) {
	const { t } = useTranslation();

	return (
		<Card className="gap-0 px-1 pt-1">
			<View className="flex-row items-center">
				<IconButton
					icon="chevron-back"
					label={t('medications.history.previousMonth')}
					onPress={() => onMoveMonth(-1)}
				/>
				<Text role="heading" variant="label" className="flex-1 text-center">
					{capitalizeText(formatWithPattern(monthStart, "MMMM 'de' yyyy"))}
				</Text>
				<View className="w-12">
					{hasNextMonth && (
						<IconButton
							icon="chevron-forward"
							label={t('medications.history.nextMonth')}
							onPress={() => onMoveMonth(1)}
						/>
					)}
				</View>
			</View>
			<View aria-hidden className="flex-row pb-1">
				{t('medications.weekdays', { returnObjects: true }).map((name) => (
					<Text key={name} variant="caption" tone="muted" className="flex-1 text-center">
						{name[0].toUpperCase()}
					</Text>
				))}
			</View>
			{weeks.map((week, weekIndex) => (
				<View key={weekIndex} className="flex-row">
					{week.map((day, weekday) => (
						<View key={weekday} className="flex-1">
							{day && (
								<CalendarDay
									day={day}
									isSelected={day.dayOfMonth === selectedDay}
									onPress={() => onSelectDay(day.dayOfMonth)}
								/>
							)}
						</View>
					))}
				</View>
			))}
			<View aria-hidden className="flex-row flex-wrap gap-1.5 px-3 pt-3">
				{Object.entries(STYLE_BY_OUTCOME).map(([outcome, style]) => (
					<Badge key={outcome} label={t(`medications.history.outcomes.${outcome}`)} {...style} />
				))}
			</View>
		</Card>
	);
}
