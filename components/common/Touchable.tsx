import { useId, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { isStrayTap } from './doubleTap';
import { onKeys } from './keys';

interface Props extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  onPress(): unknown;
  /** A double tap counts as one press. */
  once?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Anything that can be pressed: large enough for a thumb, and it shows the press. */
export function Touchable({
  role = 'button',
  style,
  onPress,
  once = false,
  ...rest
}: Props) {
  const control = `${useId()} ${rest.testID}`;
  // In a browser only a button answers the space bar by itself.
  const keys = role !== 'button' && onKeys({ ' ': () => void onPress() });
  return (
    <Pressable
      {...rest}
      {...keys}
      role={role}
      onPress={(event) => isStrayTap(control, once, event) || onPress()}
      style={({ pressed, hovered }) => [
        styles.target,
        style,
        hovered && styles.hovered,
        (pressed || rest.disabled) && styles.dimmed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: 44, minWidth: 44, justifyContent: 'center' },
  hovered: { filter: 'contrast(1.06)' },
  dimmed: { opacity: 0.55 },
});
