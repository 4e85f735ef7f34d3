import type { ReactNode } from 'react';
import { themedStyles } from '@/contexts/ThemeContext';
import { IconTile, type IconName } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  text: string;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, children }: Props) {
  const styles = useStyles();
  return (
    <Stack style={styles.box}>
      <IconTile name={icon} size={64} />
      <Text variant="figure" level={2} centred>
        {title}
      </Text>
      <Text muted centred>
        {text}
      </Text>
      {children ? <Stack style={styles.actions}>{children}</Stack> : null}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    alignItems: 'center',
    paddingHorizontal: 24,
    paddingVertical: 36,
    borderRadius: 20,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  actions: { width: '100%', maxWidth: 320, marginTop: 12 },
}));
