import Text from '@/components/ui/Text';
import { formatMedicationName } from '@/lib/doseFormat';

/** Non-breaking spaces keep each number of `strength` on the line of its unit. */
export default function MedicationName({ name, strength, variant = 'heading' }) {
	return (
		<Text variant={variant}>
			{formatMedicationName(name, strength?.replace(/(\d) /g, '$1\u00a0'))}
		</Text>
	);
}
