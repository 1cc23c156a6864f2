import * as DropdownMenu from '@rn-primitives/dropdown-menu';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Icon from '@/components/ui/Icon';
import Text from '@/components/ui/Text';

/**
 * The three-dot menu of the record `name`. It cannot open above a modal sheet on iOS.
 *
 * @param {{label: string, icon: string, onPress: Function, isDestructive?: boolean}[]} props.actions
 */
export default function OverflowMenu({ name, actions }) {
	const { t } = useTranslation();
	const insets = useSafeAreaInsets();

	return (
		<DropdownMenu.Root>
			<DropdownMenu.Trigger
				role="button"
				aria-label={t('common.moreOptions', { name })}
				className="h-12 w-12 items-center justify-center active:opacity-60"
			>
				<Icon name="ellipsis-vertical" tone="muted" size={22} />
			</DropdownMenu.Trigger>
			<DropdownMenu.Portal>
				<DropdownMenu.Overlay style={StyleSheet.absoluteFill}>
					<DropdownMenu.Content
						align="end"
						insets={insets}
						className="min-w-56 max-w-80 rounded-2xl border border-separator bg-card py-1 shadow-lg"
					>
						{actions.map(({ label, icon, onPress, isDestructive }) => (
							<DropdownMenu.Item
								key={label}
								textValue={label}
								onPress={() => onPress()}
								className="active:opacity-60"
							>
								<View className="min-h-[52px] flex-row items-center gap-3 px-4 py-2">
									<Icon name={icon} tone={isDestructive ? 'danger' : 'tint'} size={22} />
									<Text tone={isDestructive ? 'danger' : 'foreground'} className="shrink">
										{label}
									</Text>
								</View>
							</DropdownMenu.Item>
						))}
					</DropdownMenu.Content>
				</DropdownMenu.Overlay>
			</DropdownMenu.Portal>
		</DropdownMenu.Root>
	);
}
