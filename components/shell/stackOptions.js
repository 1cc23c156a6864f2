import { t } from '@/locales';

export const STACK_OPTIONS = {
	title: '',
	headerShadowVisible: false,
	headerBackTitle: t('common.back'),
	headerTitleStyle: { fontSize: 20, fontWeight: '600' },
};

export const HEADERLESS_OPTIONS = { headerShown: false };

export const SHEET_OPTIONS = { presentation: 'modal', headerShown: false };
