import { widgetEntries } from '@/domain/glance/cards';
import { fingerprintOf } from '@/domain/glance/entries';
import type { Glance } from '@/services/interfaces/glance';
import { TODAY_URL } from '../link';
import { onChange } from '../onChange';
import homeWidget from './HomeWidget';
import lockWidget from './LockWidget';

export function createWidgetGlance(): Glance {
  const ifChanged = onChange();
  return {
    show(view) {
      const entries = widgetEntries(view);
      return ifChanged(fingerprintOf(entries), () => {
        const timeline = entries.map(({ at, props }) => ({
          date: new Date(at),
          props: { ...props, url: TODAY_URL },
        }));
        homeWidget.updateTimeline(timeline);
        lockWidget.updateTimeline(timeline);
      });
    },
  };
}
