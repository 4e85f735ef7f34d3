import { ActivityIndicator } from 'react-native';
import { themedStyles, useColors } from '@/contexts/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress(): unknown;
  icon?: IconName;
  testID?: string;
}

interface ButtonProps extends Props {
  kind?: 'primary' | 'secondary' | 'plain' | 'danger';
  /** Shares the width of its row. */
  grow?: boolean;
  busy?: boolean;
  disabled?: boolean;
  once?: boolean;
  accessibilityHint?: string;
}

export function Button({
  label,
  icon,
  kind = 'primary',
  grow,
  busy,
  ...rest
}: ButtonProps) {
  const styles = useStyles();
  const { onAccent, accent, error } = useColors();
  const color = {
    primary: onAccent,
    secondary: accent.text,
    plain: accent.text,
    danger: error.text,
  }[kind];
  return (
    <Touchable
      {...rest}
      aria-busy={busy}
      style={[styles.button, styles[kind], grow && styles.grow]}
    >
      {busy ? (
        <ActivityIndicator aria-label="Working" color={color} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <Text
        variant={kind === 'primary' ? 'strong' : 'label'}
        centred
        style={{ color }}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  label,
  icon,
  ...rest
}: Props & { icon: IconName }) {
  return (
    <Touchable {...rest} aria-label={label} style={useStyles().round}>
      <Icon name={icon} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: 12,
    borderColor: colors.border,
  },
  primary: {
    minHeight: 50,
    paddingHorizontal: 20,
    backgroundColor: colors.accent.fill,
  },
  secondary: { borderWidth: 1, backgroundColor: colors.card },
  danger: { borderWidth: 1, backgroundColor: colors.card },
  plain: { paddingHorizontal: 8 },
  grow: { flexGrow: 1 },
  round: { alignItems: 'center', borderRadius: 22 },
}));
