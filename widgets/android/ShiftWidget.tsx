import {
  FlexWidget,
  TextWidget,
  type HexColor,
} from 'react-native-android-widget';
import {
  breakTimes,
  type Agenda,
  type AgendaBreak,
} from '@/domain/glance/agenda';
import type { Entry } from '@/domain/glance/entries';
import type { Palette } from '@/domain/palette';
import { TODAY_URL } from '../link';

/** The widget's size in dp, and the user's text size. */
export interface Room {
  width: number;
  height: number;
  fontScale: number;
}

const PADDING = 12;
const GAP = 4;
const HEADING = 42;
/** Wide enough for "10:30 PM – 11:00 PM". */
const TILE = { width: 136, height: 38 };

const hex = (colour: string) => colour as HexColor;

function Line(props: {
  text: string;
  size: number;
  colour: string;
  bold?: boolean;
}) {
  return (
    <TextWidget
      text={props.text}
      maxLines={1}
      truncate="END"
      style={{
        fontSize: props.size,
        fontWeight: props.bold ? 'bold' : 'normal',
        color: hex(props.colour),
      }}
    />
  );
}

function Tile({ item, palette }: { item: AgendaBreak; palette: Palette }) {
  const tone = palette[item.type];
  return (
    <FlexWidget
      style={{
        flex: 1,
        width: 0,
        paddingHorizontal: 8,
        paddingVertical: 2,
        borderRadius: 8,
        backgroundColor: hex(tone.tint),
      }}
    >
      <Line text={item.name} size={12} colour={tone.text} />
      <Line text={item.times} size={12} colour={palette.text} bold />
    </FlexWidget>
  );
}

function Breaks({
  agenda,
  palette,
  room,
}: {
  agenda: Agenda;
  palette: Palette;
  room: Room;
}) {
  const fit = (space: number, size: number) =>
    Math.floor((space - 2 * PADDING) / (size * room.fontScale + GAP));
  const columns = fit(room.width + GAP, TILE.width);
  const rows = fit(room.height - HEADING * room.fontScale, TILE.height);
  const { breaks } = agenda;

  // Where tiles don't fit, every start time still does.
  if (breaks.length === 0 || breaks.length > columns * rows) {
    return (
      <TextWidget
        text={breakTimes(agenda)}
        maxLines={Math.max(1, fit(room.height - HEADING * room.fontScale, 14))}
        truncate="END"
        style={{ marginTop: GAP, fontSize: 14, color: hex(palette.text) }}
      />
    );
  }
  const across = Math.ceil(breaks.length / rows);
  const lines = Array.from(
    { length: Math.ceil(breaks.length / across) },
    (_, row) => breaks.slice(row * across, (row + 1) * across),
  );
  return (
    <FlexWidget style={{ width: 'match_parent' }}>
      {lines.map((line, row) => (
        <FlexWidget
          key={row}
          style={{
            width: 'match_parent',
            flexDirection: 'row',
            flexGap: GAP,
            marginTop: GAP,
          }}
        >
          {line.map((item) => (
            <Tile key={item.start} item={item} palette={palette} />
          ))}
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}

interface Props {
  entry: Omit<Entry, 'at'>;
  palette: Palette;
  room: Room;
}

/** Android draws this as a picture, so it holds nothing that time can make false. */
export function ShiftWidget({ entry: { agenda, face }, palette, room }: Props) {
  const title = agenda?.date ?? face.label;
  const subtitle = agenda?.hours ?? face.detail;
  const spoken = agenda?.breaks.map(({ name, times }) => `${name} ${times}`);
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: TODAY_URL }}
      accessibilityLabel={[title, subtitle, ...(spoken ?? [])].join(', ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'center',
        padding: PADDING,
        borderRadius: 20,
        backgroundColor: hex(palette.card),
      }}
    >
      <Line text={title} size={16} colour={palette.text} bold />
      <Line text={subtitle} size={14} colour={palette.accent.text} bold />
      {agenda && <Breaks agenda={agenda} palette={palette} room={room} />}
    </FlexWidget>
  );
}
