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
  activityBackgroundTint,
  background,
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  progressViewStyle,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import { createLiveActivity, type LiveActivityEnvironment } from 'expo-widgets';
import type { Span } from '@/domain/glance/agenda';
import type { ActivityProps } from '@/domain/glance/cards';
import type { FaceColours } from '@/domain/glance/colours';

// iOS cuts the banner and the expanded island at 160 points; these take about 140.
function ShiftActivity(
  props: ActivityProps,
  environment: LiveActivityEnvironment,
) {
  'widget';
  const card = environment.isStale ? props.lasting : props.fresh;
  const banner =
    card.colours[
      environment.isLuminanceReduced ? 'dark' : environment.colorScheme
    ];
  // The Dynamic Island is black in either theme.
  const island = card.colours.dark;

  const ink = (colour: string, size: number) => [
    foregroundStyle(colour),
    font({ size, weight: size > 14 ? 'bold' : 'semibold' }),
    minimumScaleFactor(0.7),
    lineLimit(1),
  ];
  const dates = (span: Span) => ({
    lower: new Date(span.start),
    upper: new Date(span.end),
  });
  // Timer text takes all the width that it is offered, so it is given one.
  const countdown = (colour: string, size: number, width: number) => (
    <Text
      timerInterval={dates(card.timer)}
      modifiers={ink(colour, size).concat(
        monospacedDigit(),
        multilineTextAlignment('trailing'),
        frame({ width, alignment: 'trailing' }),
      )}
    />
  );
  const bar = (span: Span, colour: string) => (
    <ProgressView
      timerInterval={dates(span)}
      countsDown={false}
      modifiers={[labelsHidden(), tint(colour)]}
    />
  );
  const icon = (colour: string, size: number) => (
    <Image
      systemName={card.symbol}
      size={size}
      color={colour}
      modifiers={[accessibilityLabel(card.label)]}
    />
  );
  // Each break's own bar fills while it lasts, which shows where the shift stands with no update.
  const tiles = (colours: FaceColours) =>
    props.breaks.length > 0 && (
      <HStack spacing={6}>
        {props.breaks.map((item) => (
          <VStack
            key={item.start}
            alignment="leading"
            spacing={2}
            modifiers={[frame({ maxWidth: Infinity })]}
          >
            <Text modifiers={ink(colours.text, 12)}>{item.startsAt}</Text>
            {bar(item, colours[item.type])}
            <HStack spacing={3}>
              <Image
                systemName={item.symbol}
                size={10}
                color={colours[item.type]}
                modifiers={[accessibilityLabel(item.name)]}
              />
              <Text modifiers={ink(colours.muted, 12)}>{item.length}</Text>
            </HStack>
          </VStack>
        ))}
        {props.note && (
          <Text modifiers={ink(colours.muted, 12)}>{props.note}</Text>
        )}
      </HStack>
    );
  const ground = (all: number) => [
    padding({ all }),
    background(banner.card),
    activityBackgroundTint(banner.card),
  ];

  return {
    banner: (
      <VStack spacing={10} modifiers={ground(16)}>
        <HStack spacing={8}>
          {icon(banner.tone, 20)}
          <VStack alignment="leading" spacing={1}>
            <Text modifiers={ink(banner.text, 18)}>{card.label}</Text>
            <Text modifiers={ink(banner.muted, 14)}>{card.detail}</Text>
          </VStack>
          <Spacer minLength={0} />
          {countdown(banner.text, 32, 132)}
        </HStack>
        {bar(card.timer, banner.tone)}
        {tiles(banner)}
      </VStack>
    ),
    bannerSmall: (
      <VStack alignment="leading" spacing={4} modifiers={ground(8)}>
        <Text modifiers={ink(banner.text, 14)}>{card.label}</Text>
        <HStack spacing={0}>
          {icon(banner.tone, 16)}
          <Spacer minLength={0} />
          {countdown(banner.text, 22, 104)}
        </HStack>
        {bar(card.timer, banner.tone)}
      </VStack>
    ),
    compactLeading: icon(island.tone, 14),
    compactTrailing: countdown(island.tone, 14, 54),
    // The system's ring has the countdown inside it.
    minimal: (
      <ProgressView
        timerInterval={dates(card.timer)}
        modifiers={[
          progressViewStyle('circular'),
          tint(island.tone),
          accessibilityLabel(card.label),
        ]}
      />
    ),
    expandedLeading: (
      <HStack spacing={6} modifiers={[padding({ leading: 6, top: 4 })]}>
        {icon(island.tone, 16)}
        <Text modifiers={ink(island.tone, 12)}>{card.status}</Text>
      </HStack>
    ),
    expandedTrailing: (
      <HStack modifiers={[padding({ trailing: 6 })]}>
        {countdown(island.text, 22, 88)}
      </HStack>
    ),
    expandedBottom: (
      <VStack spacing={6} modifiers={[padding({ horizontal: 10 })]}>
        <HStack>
          <Text modifiers={ink(island.text, 16)}>{card.label}</Text>
          <Spacer />
          <Text modifiers={ink(island.muted, 14)}>{card.detail}</Text>
        </HStack>
        {bar(card.timer, island.tone)}
        {tiles(island)}
      </VStack>
    ),
  };
}

export default createLiveActivity('ShiftActivity', ShiftActivity);
