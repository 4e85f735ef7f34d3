import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatWeekdays } from '@/domain/format';
import type { Template } from '@/domain/records/schema';
import { describeBreakCount, describeHours } from '@/domain/shift/describe';
import { isOvernight } from '@/domain/shift/plan';
import { useLocale } from '@/hooks/useStore';
import { useRepeatsWeekly } from '@/hooks/useTemplateForm';
import { Card } from '../common/Card';
import { Inline } from '../common/Layout';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface Props {
  template: Template;
  onPress(): void;
  /** Buttons at its end. */
  children?: ReactNode;
}

export function TemplateCard({ template, onPress, children }: Props) {
  const locale = useLocale();
  const weekly = useRepeatsWeekly(template);
  const days = formatWeekdays(template.weekdays, locale);
  return (
    <Card
      edge={isOvernight(template) ? 'overnight' : 'accent'}
      style={styles.card}
    >
      <Touchable testID="template-row" onPress={onPress} style={styles.body}>
        <Text variant="heading">{template.name}</Text>
        <Text muted>{describeHours(template, locale)}</Text>
        <Inline wrap gap={6} style={styles.pills}>
          {weekly ? (
            <Pill tone="accent" icon="repeat" label={`${days}, repeats`} />
          ) : (
            <Pill icon="calendar" label={days} />
          )}
          <Pill
            icon="coffee"
            label={describeBreakCount(template.breaks.length)}
          />
        </Inline>
      </Touchable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
    paddingRight: 4,
  },
  body: { flex: 1, gap: 2, padding: 16, borderRadius: 12 },
  pills: { marginTop: 6 },
});
