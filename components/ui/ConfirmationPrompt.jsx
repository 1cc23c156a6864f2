import * as AlertDialog from '@rn-primitives/alert-dialog';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, useWindowDimensions, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import Button from '@/components/ui/Button';
import Text from '@/components/ui/Text';

// An iOS modal sheet is a separate view controller, which would cover the portal host.
const WindowOverlay = Platform.OS === 'ios' ? FullWindowOverlay : Fragment;

export default function ConfirmationPrompt({
	title,
	message,
	confirmLabel,
	cancelLabel,
	isDestructive = false,
	onResolve,
}) {
	const { t } = useTranslation();
	const { width, height } = useWindowDimensions();

	return (
		<AlertDialog.Root open onOpenChange={() => onResolve(false)}>
			<AlertDialog.Portal>
				<WindowOverlay>
					<AlertDialog.Overlay className="absolute inset-0 items-center justify-center bg-black/60">
						<AlertDialog.Content className="rounded-3xl border border-separator bg-card">
							<ScrollView
								style={{ width: Math.min(width - 32, 420), maxHeight: height * 0.85, flexGrow: 0 }}
							>
								<View className="gap-2.5 p-5">
									<AlertDialog.Title asChild>
										<Text variant="heading">{title}</Text>
									</AlertDialog.Title>
									<AlertDialog.Description asChild>
										<Text className="pb-2">{message}</Text>
									</AlertDialog.Description>
									<Button
										label={confirmLabel}
										variant={isDestructive ? 'dangerSecondary' : 'primary'}
										onPress={() => onResolve(true)}
									/>
									<Button
										label={cancelLabel ?? t('common.cancel')}
										variant={isDestructive ? 'primary' : 'secondary'}
										onPress={() => onResolve(false)}
									/>
								</View>
							</ScrollView>
						</AlertDialog.Content>
					</AlertDialog.Overlay>
				</WindowOverlay>
			</AlertDialog.Portal>
		</AlertDialog.Root>
	);
}
