import { useTranslation } from 'react-i18next';

import SegmentedControl from '@/components/ui/SegmentedControl';
import { MEASUREMENT_KINDS } from '@/constants/records';

export default function KindControl({ value, onChange }) {
	const { t } = useTranslation();
	const options = MEASUREMENT_KINDS.map((kind) => ({
		value: kind,
		label: t(`measurements.kinds.${kind}`),
	}));
	return (
		<SegmentedControl
			label={t('measurements.kindLabel')}
			options={options}
			value={value}
			onChange={onChange}
		/>
	);
}
