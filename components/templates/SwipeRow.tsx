import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  GestureHandlerRootView,
  RectButton,
  Swipeable,
} from 'react-native-gesture-handler';
import { themedStyles, useColors } from '@/contexts/ThemeContext';
import type { Action } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

export interface SwipeRowProps {
  actions: Action[];
  /** True from the start of a swipe until the row is back in place. */
  onSwipe(away: boolean): void;
  children: ReactNode;
}

/** Shows `actions` behind a row that is swiped left. The row itself offers them to everyone else. */
export function SwipeRow({ actions, onSwipe, children }: SwipeRowProps) {
  const styles = useStyles();
  const colors = useColors();
  const row = useRef<Swipeable>(null);

  const behind = () => (
    <View aria-hidden style={styles.actions}>
      {actions.map(({ label, icon, tone, testID, onPress }) => (
        <RectButton
          key={testID}
          testID={`swipe-${testID}`}
          style={[styles.action, { backgroundColor: colors[tone].tint }]}
          onPress={() => {
            row.current?.close();
            onPress();
          }}
          {...{ tabIndex: -1 }}
        >
          <View style={styles.face}>
            <Icon name={icon} tone={tone} />
            <Text variant="tag" tone={tone}>
              {label}
            </Text>
          </View>
        </RectButton>
      ))}
    </View>
  );

  return (
    <GestureHandlerRootView style={styles.root}>
      <Swipeable
        ref={row}
        overshootRight={false}
        renderRightActions={behind}
        onSwipeableOpenStartDrag={() => onSwipe(true)}
        onSwipeableClose={() => onSwipe(false)}
      >
        {children}
      </Swipeable>
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles(() => ({
  root: { flexGrow: 0 },
  actions: { flexDirection: 'row', gap: 8, paddingLeft: 8 },
  face: { gap: 4, alignItems: 'center' },
  action: {
    minWidth: 72,
    padding: 8,

    justifyContent: 'center',
    borderRadius: 16,
  },
}));
