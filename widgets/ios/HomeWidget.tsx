import {
  HStack,
  Image,
  ProgressView,
  Spacer,
  Text,
  VStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  background,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  padding,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import { PlatformColor } from 'react-native';
import type { HandedProps } from './props';

// Sized for the smallest widgets, which leave 109 × 109 and 260 × 109 points inside their margins.
function HomeWidget(props: HandedProps, environment: WidgetEnvironment) {
  'widget';
  if (!props.card) {
    return (
      <VStack
        modifiers={[
          containerBackground(PlatformColor('systemBackground'), 'widget'),
        ]}
      >
        <Text modifiers={[font({ size: 14, weight: 'semibold' })]}>
          Open Kettletime to see your shift
        </Text>
      </VStack>
    );
  }

  const { card, plan, url } = props;
  const colours = card.colours[environment.colorScheme ?? 'light'];
  const type = (
    size: number,
    colour: string,
    weight: 'regular' | 'semibold' | 'bold',
    lines = 1,
  ) => [
    font({ size, weight }),
    monospacedDigit(),
    foregroundStyle(colour),
    lineLimit(lines),
    minimumScaleFactor(0.6),
  ];
  // A tinted Home Screen paints a fill and its text in one colour.
  const filled =
    (environment.widgetRenderingMode ?? 'fullColor') === 'fullColor';
  const chip = (colour: string, radius: number) => [
    padding({ horizontal: filled ? 8 : 0, vertical: 3 }),
    background(filled ? colour : 'clear'),
    clipShape('roundedRectangle', radius),
  ];
  const column = frame({
    maxWidth: Infinity,
    maxHeight: Infinity,
    alignment: 'topLeading',
  });
  const interval = card.timer && {
    lower: new Date(card.timer.start),
    upper: new Date(card.timer.end),
  };

  const next = (
    <VStack alignment="leading" spacing={2} modifiers={[column]}>
      <HStack modifiers={chip(colours.pill, 10)}>
        <Text modifiers={type(12, colours.tone, 'semibold')}>
          {card.status}
        </Text>
      </HStack>
      <Spacer minLength={0} />
      {plan ? (
        <Text modifiers={type(14, colours.text, 'semibold')}>{card.label}</Text>
      ) : (
        <Text modifiers={type(18, colours.text, 'bold', 2)}>{card.label}</Text>
      )}
      {interval && (
        <Text
          timerInterval={interval}
          modifiers={type(30, colours.text, 'bold')}
        />
      )}
      {card.clock && (
        <Text modifiers={type(30, colours.text, 'bold')}>{card.clock}</Text>
      )}
      {interval && (
        <ProgressView
          timerInterval={interval}
          countsDown={false}
          modifiers={[
            labelsHidden(),
            tint(colours.tone),
            padding({ bottom: 3 }),
          ]}
        />
      )}
      <Text modifiers={type(12, colours.muted, 'regular')}>{card.detail}</Text>
    </VStack>
  );

  const timetable = plan && environment.widgetFamily === 'systemMedium' && (
    <VStack
      alignment="leading"
      spacing={3}
      modifiers={[column, frame({ width: 148 })]}
    >
      <Text modifiers={type(14, colours.text, 'bold')}>{plan.date}</Text>
      <Text modifiers={type(12, colours.muted, 'regular')}>{plan.hours}</Text>
      <Spacer minLength={0} />
      {plan.breaks.map((item) => (
        <HStack
          key={item.start}
          spacing={4}
          modifiers={[
            frame({ maxWidth: Infinity, alignment: 'leading' }),
          ].concat(chip(colours.row, 8))}
        >
          <Image
            systemName={item.symbol}
            size={11}
            color={colours[item.type]}
            modifiers={[frame({ width: 16 }), accessibilityLabel(item.name)]}
          />
          <Text modifiers={type(12, colours.text, 'semibold')}>
            {item.times}
          </Text>
        </HStack>
      ))}
      {plan.note && (
        <Text modifiers={type(12, colours.muted, 'regular')}>{plan.note}</Text>
      )}
    </VStack>
  );

  // Before iOS 17 the system gives a widget neither margins nor a background.
  const ground = environment.widgetContentMargins
    ? [containerBackground(colours.card, 'widget')]
    : [padding({ all: 16 }), background(colours.card)];
  return (
    <HStack spacing={12} modifiers={ground.concat(widgetURL(url))}>
      {next}
      {timetable}
    </HStack>
  );
}

export default createWidget('HomeWidget', HomeWidget);
