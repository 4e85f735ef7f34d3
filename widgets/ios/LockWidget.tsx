import {
  AccessoryWidgetBackground,
  Image,
  Label,
  ProgressView,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  containerBackground,
  font,
  frame,
  labelsHidden,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  progressViewStyle,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { HandedProps } from './props';

// The Lock Screen chooses the colours. Its smallest circle is 68 points across, and its rectangle 153 × 68.
function LockWidget(props: HandedProps, environment: WidgetEnvironment) {
  'widget';
  const clear = containerBackground('clear', 'widget');
  const sized = (size: number, weight: 'medium' | 'bold') => [
    font({ size, weight }),
    lineLimit(1),
    minimumScaleFactor(0.6),
    monospacedDigit(),
  ];
  if (!props.card) {
    return (
      <VStack modifiers={[clear]}>
        <Text modifiers={sized(14, 'bold')}>Kettletime</Text>
      </VStack>
    );
  }

  const { card, plan, url } = props;
  const root = [clear, widgetURL(url)];
  const { timer } = card;
  const range = timer && {
    lower: new Date(timer.start),
    upper: new Date(timer.end),
  };
  const bar = range && (
    <ProgressView
      timerInterval={range}
      countsDown={false}
      modifiers={[progressViewStyle('linear'), labelsHidden()]}
    />
  );

  // The line above the clock takes one text, so it gives the time and no timer.
  if (environment.widgetFamily === 'accessoryInline') {
    return (
      <Label title={card.line} systemImage={card.symbol} modifiers={root} />
    );
  }

  if (environment.widgetFamily === 'accessoryCircular') {
    const centred = sized(14, 'bold').concat(multilineTextAlignment('center'));
    return (
      <ZStack modifiers={root}>
        <AccessoryWidgetBackground />
        <VStack spacing={range ? 3 : 1} modifiers={[frame({ width: 54 })]}>
          <Image
            systemName={card.symbol}
            size={plan ? 14 : 24}
            modifiers={[accessibilityLabel(card.label)]}
          />
          {range && <Text timerInterval={range} modifiers={centred} />}
          {bar && <VStack modifiers={[frame({ width: 34 })]}>{bar}</VStack>}
          {card.clock && (
            <Text modifiers={sized(11, 'medium')}>{card.detail}</Text>
          )}
          {card.clock && (
            <Text modifiers={sized(11, 'bold')}>{card.clock}</Text>
          )}
        </VStack>
      </ZStack>
    );
  }

  return (
    <VStack
      alignment="leading"
      spacing={2}
      modifiers={[frame({ maxWidth: Infinity, alignment: 'leading' })].concat(
        root,
      )}
    >
      <Text modifiers={sized(14, 'bold')}>
        {range ? card.line : card.label}
      </Text>
      {range && <Text timerInterval={range} modifiers={sized(24, 'bold')} />}
      {card.clock && <Text modifiers={sized(18, 'bold')}>{card.clock}</Text>}
      {bar || <Text modifiers={sized(12, 'medium')}>{card.detail}</Text>}
    </VStack>
  );
}

export default createWidget('LockWidget', LockWidget);
