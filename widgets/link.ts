/** What a tap on a widget or the Live Activity opens. */
export const TODAY_URL = 'kettletime://today';
