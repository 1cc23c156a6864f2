import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import LinkRow from '@/components/ui/LinkRow';
import RowGroup from '@/components/ui/RowGroup';

/** A group of rows, one for each of `links` (`{href, icon, labelKey, isDestructive?}`). */
export default function RouteList({ links }) {
	const { t } = useTranslation();
	const router = useRouter();

	return (
		<RowGroup>
			{links.map(({ href, labelKey, ...rowProps }) => (
				<LinkRow
					key={href}
					label={t(labelKey)}
					onPress={() => router.navigate(href)}
					{...rowProps}
				/>
			))}
		</RowGroup>
	);
}
