export const ACCESS_LOG_LINK = {
	href: '/access-log',
	icon: 'eye-outline',
	labelKey: 'privacy.accessLog.title',
};

export const PRIVACY_NOTICE_LINK = {
	href: '/privacy',
	icon: 'shield-checkmark-outline',
	labelKey: 'privacy.notice.title',
};
