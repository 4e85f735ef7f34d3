import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/contexts/ThemeContext';
import type { Tone } from '@/domain/palette';
import { Card } from './Card';
import { Icon, IconTile, type IconName } from './Icon';
import { Fill, Inline, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <Stack gap={10} style={useStyles().section}>
      <Text variant="heading" level={2}>
        {title}
      </Text>
      {children}
    </Stack>
  );
}

/** A card of rows with a line between them. */
export function Group({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View key={child.key} style={index > 0 && styles.divided}>
            {child}
          </View>
        ))}
    </Card>
  );
}

interface RowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail?: ReactNode;
  testID?: string;
  onPress?(): unknown;
  /** A value or a control, at the row's end. */
  children?: ReactNode;
}

export function Row({
  icon,
  tone,
  title,
  detail,
  testID,
  onPress,
  children,
}: RowProps) {
  const styles = useStyles();
  const content = (
    <>
      <IconTile name={icon} tone={tone} />
      <Inline wrap gap={8} style={styles.body}>
        <Fill min={96}>
          <Text variant="strong">{title}</Text>
          {detail ? (
            <Text variant="small" muted>
              {detail}
            </Text>
          ) : null}
        </Fill>
        {children}
      </Inline>
    </>
  );
  return onPress ? (
    <Touchable testID={testID} onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-right" />
    </Touchable>
  ) : (
    <View testID={testID} style={styles.row}>
      {content}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  section: { marginTop: 4 },
  group: { gap: 0, padding: 0 },
  divided: { borderTopWidth: 1, borderColor: colors.border },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 14,
    borderRadius: 16,
  },
  body: { flex: 1 },
}));
