import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { STYLE_BY_STATE } from '@/components/doses/DoseStateBadge';
import DoseRow from '@/components/today/DoseRow';
import Badge from '@/components/ui/Badge';
import Icon from '@/components/ui/Icon';
import RowGroup from '@/components/ui/RowGroup';
import Text from '@/components/ui/Text';
import { formatList } from '@/lib/format';

/** An earlier time of the day, collapsed to its counts so that the due doses stay in view. */
export default function ElapsedDoseGroup({ title, doses }) {
	const { t } = useTranslation();
	const [isExpanded, setIsExpanded] = useState(false);
	const badges = ['taken', 'skipped', 'missed']
		.map((state) => ({ state, count: doses.filter((dose) => dose.state === state).length }))
		.filter(({ count }) => count > 0)
		.map(({ state, count }) => ({ state, label: t(`today.counts.${state}`, { count }) }));

	return (
		<RowGroup>
			<Pressable
				role="button"
				aria-label={`${title}: ${formatList(badges.map(({ label }) => label))}`}
				aria-expanded={isExpanded}
				onPress={() => setIsExpanded(!isExpanded)}
				className="min-h-14 flex-row items-center gap-2 py-2 pl-4 pr-3 active:opacity-60"
			>
				<View className="flex-1 flex-row flex-wrap items-center gap-1.5">
					<Text variant="heading" className="pr-1">
						{title}
					</Text>
					{badges.map(({ state, label }) => (
						<Badge key={state} label={label} tone={STYLE_BY_STATE[state].tone} />
					))}
				</View>
				<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} tone="tint" />
			</Pressable>
			{isExpanded && doses.map((dose) => <DoseRow key={dose.id} dose={dose} />)}
		</RowGroup>
	);
}
