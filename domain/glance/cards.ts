import { DAY, HOUR, type Instant } from '../calendar';
import { focusAt } from '../shift/phase';
import { agendaOf, listBreaks, type BreakList, type Span } from './agenda';
import { coloursOf } from './colours';
import { entriesOf, type Outlook } from './entries';
import { faceOf, NEAR, type Face } from './face';

/** iOS ends a Live Activity this long after it starts, and may leave it on show. */
const ACTIVITY_LIFE = 8 * HOUR;

const WIDGET_ROWS = 3;
const ACTIVITY_TILES = 6;

const SYMBOLS = {
  start: 'clock',
  comfort: 'cup.and.saucer.fill',
  meal: 'fork.knife',
  back: 'hourglass',
  finish: 'flag.checkered',
  done: 'checkmark.circle.fill',
  none: 'calendar',
} as const satisfies Record<Face['event'], string>;

const cardOf = (face: Face) => ({
  ...face,
  symbol: SYMBOLS[face.event],
  colours: coloursOf(face),
});
/** A face with all that SwiftUI needs to draw it. */
type Card = ReturnType<typeof cardOf>;

const withSymbols = (list: BreakList) => ({
  ...list,
  breaks: list.breaks.map((item) => ({ ...item, symbol: SYMBOLS[item.type] })),
});
type CardList = ReturnType<typeof withSymbols>;

export interface WidgetProps {
  card: Card;
  plan?: CardList & { date: string; hours: string };
}

export const widgetEntries = (outlook: Outlook) =>
  entriesOf(outlook, DAY).map(({ at, face, agenda }) => {
    const props: WidgetProps = { card: cardOf(face) };
    if (agenda) {
      const rows = withSymbols(listBreaks(agenda, WIDGET_ROWS, at));
      props.plan = { ...agenda, ...rows };
    }
    return { at, props };
  });

type TimedCard = Card & { timer: Span };

export interface ActivityProps extends CardList {
  /** The next event. True until `staleAt`. */
  fresh: TimedCard;
  /** The whole shift. True at any time, even after the finish. */
  lasting: TimedCard;
}

export interface Activity {
  props: ActivityProps;
  staleAt: Instant;
}

/** What a Live Activity begun at `startedAt` should hold; nothing if no shift is near. */
export function activityOf(
  { timelines, moment, locale }: Outlook,
  startedAt: Instant,
): Activity | undefined {
  const timeline = focusAt(timelines, moment);
  if (!timeline) return undefined;
  const { now } = moment;
  const agenda = agendaOf(timeline, locale);
  const face = faceOf({ timeline, agenda, now, locale, lead: NEAR });
  const { timer } = face;
  if (!timer) return undefined;

  const wholeShift = cardOf({
    event: 'finish',
    tone: 'accent',
    status: agenda.date,
    label: 'Shift time left',
    detail: agenda.hours,
    line: `Shift ${agenda.hours}`,
  });
  const { start, end } = timeline;
  const lasting = { ...wholeShift, timer: { start, end } };
  // Once iOS has ended an activity, its one change may never come.
  const changesInTime = timer.end < startedAt + ACTIVITY_LIFE;
  const fresh = changesInTime ? { ...cardOf(face), timer } : lasting;
  const tiles = withSymbols(listBreaks(agenda, ACTIVITY_TILES, now));
  return { props: { fresh, lasting, ...tiles }, staleAt: timer.end };
}

/**
 * Whether to swap an activity for a new one, which lives longer: at most hourly
 * for the sake of the finish, and at once if that saves the next countdown.
 */
export function needsRenewal(
  { props, staleAt }: Activity,
  startedAt: Instant,
  now: Instant,
) {
  const expiry = startedAt + ACTIVITY_LIFE;
  if (expiry > props.lasting.timer.end) return false;
  const savesCountdown = expiry <= staleAt && staleAt < now + ACTIVITY_LIFE;
  return savesCountdown || now - startedAt >= HOUR;
}
