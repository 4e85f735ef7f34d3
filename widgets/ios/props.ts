import type { WidgetProps } from '@/domain/glance/cards';

/** A widget's props are empty until the app has handed it an entry. */
export type HandedProps = (WidgetProps & { url: string }) | { card?: never };
