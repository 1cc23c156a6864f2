import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import RestoreProgressBanner from '@/components/account/RestoreProgressBanner';
import PeriodFields from '@/components/report/PeriodFields';
import ReportProgress from '@/components/report/ReportProgress';
import SectionsField from '@/components/report/SectionsField';
import Button from '@/components/ui/Button';
import ErrorText from '@/components/ui/ErrorText';
import Screen from '@/components/ui/Screen';
import Text from '@/components/ui/Text';
import { useDependencies, useServices } from '@/context/DependenciesProvider';
import { useErrorReset } from '@/hooks/useErrorReset';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { getErrorText } from '@/lib/errorMessages';
import { getPresetPeriods } from '@/lib/period';
import { createReportSchema } from '@/schemas/report';

const DEFAULT_SECTIONS = ['medications', 'bp', 'glucose'];

export default function ReportRequestScreen() {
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
	const { errors } = useFormState({ control: form.control });
	const { submitForm, isSubmitting, submitError } = useFormSubmission(form, (request) =>
		reports.shareReport(request, setStep).finally(() => setStep(null)),
	);

	return (
		<FormProvider {...form}>
			<Screen
				title={t('report.screenTitle')}
				footer={
					<>
						{step && <ReportProgress step={step} />}
						<ErrorText
							message={
								submitError
									? getErrorText(submitError, 'report.error')
									: Object.values(errors)[0]?.message
							}
						/>
						<Button
							label={t('report.generate')}
							icon="share-outline"
							isBusy={isSubmitting}
							onPress={submitForm}
						/>
					</>
				}
			>
				<Text tone="muted">{t('report.intro')}</Text>
				<RestoreProgressBanner />
				<View className="gap-4">
					<PeriodFields />
					<SectionsField />
				</View>
			</Screen>
		</FormProvider>
	);
}
