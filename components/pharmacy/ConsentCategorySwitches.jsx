import { useTranslation } from 'react-i18next';

import RowGroup from '@/components/ui/RowGroup';
import SwitchRow from '@/components/ui/SwitchRow';
import { CONSENT_CATEGORIES } from '@/constants/consent';

export default function ConsentCategorySwitches({ categories, onChange }) {
	const { t } = useTranslation();

	function setCategoryShared(category, isShared) {
		const otherCategories = categories.filter((name) => name !== category);
		onChange(isShared ? [...otherCategories, category] : otherCategories);
	}

	return (
		<RowGroup>
			{CONSENT_CATEGORIES.map((category) => (
				<SwitchRow
					key={category}
					label={t(`pharmacy.categories.${category}.label`)}
					description={t(`pharmacy.categories.${category}.description`)}
					value={categories.includes(category)}
					onChange={(isShared) => setCategoryShared(category, isShared)}
				/>
			))}
		</RowGroup>
	);
}
