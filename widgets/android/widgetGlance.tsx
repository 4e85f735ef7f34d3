import { PixelRatio } from 'react-native';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
} from 'react-native-android-widget';
import {
  entriesOf,
  entryAt,
  fingerprintOf,
  type Entry,
} from '@/domain/glance/entries';
import { OUT_OF_ENTRIES } from '@/domain/glance/face';
import { PALETTES } from '@/domain/palette';
import type { Glance } from '@/services/interfaces/glance';
import { memo } from '../memo';
import { onChange } from '../onChange';
import { ShiftWidget } from './ShiftWidget';

const saved = memo<Entry[]>('widget');

function draw(entries: Entry[], { width, height }: WidgetInfo) {
  const entry = entryAt(entries, Date.now()) ?? { face: OUT_OF_ENTRIES };
  const room = { width, height, fontScale: PixelRatio.getFontScale() };
  return {
    light: <ShiftWidget entry={entry} room={room} palette={PALETTES.light} />,
    dark: <ShiftWidget entry={entry} room={room} palette={PALETTES.dark} />,
  };
}

export function createWidgetGlance(): Glance {
  // Android calls this with the app closed: on adding, on resizing and every half hour.
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) =>
    renderWidget(draw((await saved.read()) ?? [], widgetInfo)),
  );

  const ifChanged = onChange();
  return {
    show(view) {
      const entries = entriesOf(view, 0);
      return ifChanged(fingerprintOf(entries), async () => {
        await saved.write(entries);
        await requestWidgetUpdate({
          widgetName: 'ShiftWidget',
          renderWidget: (info) => draw(entries, info),
        });
      });
    },
  };
}
