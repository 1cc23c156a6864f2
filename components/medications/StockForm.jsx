import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import ChoiceField from '@/components/fields/ChoiceField';
import MedicationName from '@/components/medications/MedicationName';
import StockAmountField from '@/components/medications/StockAmountField';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import FormScreen from '@/components/ui/FormScreen';
import Text from '@/components/ui/Text';
import { useServices } from '@/context/DependenciesProvider';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { describeStockLevel } from '@/lib/stockDescription';
import { createStockSchema } from '@/schemas/stock';

export default function StockForm({ overview: { medication, stockLevel } }) {
	const { t } = useTranslation();
	const { medications } = useServices();
	const closeScreen = useCloseScreen();
	const form = useForm({
		resolver: zodResolver(createStockSchema(stockLevel?.remainingAmount ?? 0)),
		defaultValues: { mode: stockLevel ? 'refill' : 'count', amount: '' },
	});
	const mode = useWatch({ control: form.control, name: 'mode' });
	const removal = useMutation({
		mutationFn: () => medications.setStock(medication.id, null),
		onSuccess: closeScreen,
	});

	return (
		<FormScreen
			title={t('medications.stock.title')}
			form={form}
			onSubmit={({ stockAmount }) => medications.setStock(medication.id, stockAmount)}
		>
			<Card className="gap-1">
				<MedicationName name={medication.name} strength={medication.strength} />
				<Text tone="muted">
					{stockLevel ? describeStockLevel(stockLevel) : t('medications.stock.trackDescription')}
				</Text>
			</Card>
			{stockLevel && (
				<ChoiceField
					name="mode"
					label={t('medications.stock.mode')}
					options={['refill', 'count'].map((value) => ({
						value,
						label: t(`medications.stock.modes.${value}`),
					}))}
				/>
			)}
			<StockAmountField name="amount" mode={mode} doseUnit={medication.doseUnit} />
			{stockLevel && (
				<Button
					variant="plain"
					label={t('medications.stock.untrack')}
					onPress={() => removal.mutate()}
				/>
			)}
		</FormScreen>
	);
}
