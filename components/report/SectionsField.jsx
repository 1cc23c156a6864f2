import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Field from '@/components/fields/Field';
import RowGroup from '@/components/ui/RowGroup';
import SwitchRow from '@/components/ui/SwitchRow';
import { REPORT_SECTIONS } from '@/constants/report';

export default function SectionsField() {
	const { t } = useTranslation();
	const { field, fieldState } = useController({ name: 'sections' });

	function toggleSection(section, isIncluded) {
		field.onChange(
			isIncluded ? [...field.value, section] : field.value.filter((item) => item !== section),
		);
	}

	return (
		<Field label={t('report.sectionsLabel')} error={fieldState.error}>
			<RowGroup>
				{REPORT_SECTIONS.map((section) => (
					<SwitchRow
						key={section}
						label={t(`report.sections.${section}`)}
						description={section === 'doses' ? t('report.dosesHint') : undefined}
						value={field.value.includes(section)}
						onChange={(isIncluded) => toggleSection(section, isIncluded)}
					/>
				))}
			</RowGroup>
		</Field>
	);
}
