import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Button from '@/components/ui/Button';
import { useConfirmation } from '@/components/ui/ConfirmationProvider';
import ErrorText from '@/components/ui/ErrorText';
import SheetScreen from '@/components/ui/SheetScreen';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useFormSubmission } from '@/hooks/useFormSubmission';

/** Returns the first message in `errors`, which nests for a field array. */
function findErrorMessage(errors) {
	if (typeof errors?.message === 'string') return errors.message;
	return Object.values(errors ?? {})
		.map(findErrorMessage)
		.find(Boolean);
}

/**
 * A sheet around the react-hook-form `form`. It asks before it discards edits, and keeps them when
 * a save fails.
 *
 * @param {Function} props.onSubmit - Saves the parsed values. Resolving `false` keeps the form open.
 * @param {Function} [props.onSaved] - Receives the result of `onSubmit`. Defaults to closing.
 */
export default function FormScreen({ title, form, onSubmit, onSaved, children }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const closeScreen = useCloseScreen();
	const requestConfirmation = useConfirmation();
	const { isDirty, errors } = useFormState({ control: form.control });
	const isSavedRef = useRef(false);

	const { submitForm, isSubmitting, submitError } = useFormSubmission(form, async (values) => {
		const result = await onSubmit(values);
		if (result === false) return;
		isSavedRef.current = true;
		(onSaved ?? closeScreen)(result);
	});

	usePreventRemove(isDirty, async ({ data }) => {
		const canClose =
			isSavedRef.current ||
			(await requestConfirmation({
				title: t('common.discard.title'),
				message: t('common.discard.message'),
				confirmLabel: t('common.discard.confirm'),
				cancelLabel: t('common.discard.cancel'),
				isDestructive: true,
			}));
		if (canClose) navigation.dispatch(data.action);
	});

	function getFooterMessage() {
		if (submitError) return t('common.saveError');
		// The invalid field can be scrolled out of view, so the footer repeats its message.
		const message = findErrorMessage(errors);
		return message && t('common.validation.summary', { message });
	}

	return (
		<FormProvider {...form}>
			<SheetScreen
				title={title}
				footer={
					<>
						<ErrorText message={getFooterMessage()} numberOfLines={submitError ? undefined : 2} />
						<Button label={t('common.save')} isBusy={isSubmitting} onPress={submitForm} />
					</>
				}
			>
				{children}
			</SheetScreen>
		</FormProvider>
	);
}
