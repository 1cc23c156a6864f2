import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import PeriodFields from '@/components/report/PeriodFields';
import ReportProgress from '@/components/report/ReportProgress';
import SectionsField from '@/components/report/SectionsField';
import Button from '@/components/ui/Button';
import ErrorText from '@/components/ui/ErrorText';
import { useDependencies, useServices } from '@/context/DependenciesProvider';
import { useErrorReset } from '@/hooks/useErrorReset';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { getPresetPeriods } from '@/lib/period';
import { createReportSchema } from '@/schemas/report';

const DEFAULT_SECTIONS = ['medications', 'bp', 'glucose'];

export default function ReportRequestForm() {
	const { t } = useTranslation();
	const { clock } = useDependencies();
	const { reports } = useServices();
	const [step, setStep] = useState(null);
	const form = useForm({
		resolver: zodResolver(createReportSchema(clock)),
		defaultValues: { ...getPresetPeriods(clock.getNow()).last30Days, sections: DEFAULT_SECTIONS },
		reValidateMode: 'onSubmit',
	});
	useErrorReset(form);
	const { submitForm, isSubmitting, submitError } = useFormSubmission(form, (request) =>
		reports.shareReport(request, setStep).finally(() => setStep(null)),
	);

	return (
		<FormProvider {...form}>
			<View className="gap-4">
				<PeriodFields />
				<SectionsField />
				{step && <ReportProgress step={step} />}
				<ErrorText message={submitError && t('report.error')} />
				<Button
					label={t('report.generate')}
					icon="share-outline"
					isBusy={isSubmitting}
					onPress={submitForm}
				/>
			</View>
		</FormProvider>
	);
}
