// Tailwind finds class names by scanning source files, so each one is written in full.

export const TEXT_CLASS_BY_TONE = {
	foreground: 'text-foreground',
	muted: 'text-muted',
	tint: 'text-tint',
	onTint: 'text-onTint',
	success: 'text-success',
	caution: 'text-caution',
	warning: 'text-warning',
	danger: 'text-danger',
};

export const BACKGROUND_CLASS_BY_TONE = {
	muted: 'bg-mutedSoft',
	tint: 'bg-tintSoft',
	success: 'bg-successSoft',
	caution: 'bg-cautionSoft',
	warning: 'bg-warningSoft',
	danger: 'bg-dangerSoft',
};
