/** The deep link that the home screen shortcut opens. */
export const PHARMACY_TAB_URL = 'dozelo://pharmacy';
