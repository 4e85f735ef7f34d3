import type { SkippedItem } from '@/domain/transfer/reading';
import { Card } from '../common/Card';
import { Stack } from '../common/Layout';
import { Paged } from '../common/Paged';
import { Section } from '../common/Section';
import { Text } from '../common/Text';

/** What gives no shift, each with its reason. */
export function SkippedList({
  items,
  problems,
}: {
  items: SkippedItem[];
  problems?: boolean;
}) {
  if (items.length === 0) return null;
  return (
    <Section
      title={`${problems ? 'Not understood' : 'Skipped'} (${items.length})`}
    >
      <Card edge={problems ? 'error' : 'neutral'}>
        <Paged items={items} size={30}>
          {({ source, reason }, index) => (
            <Stack
              key={index}
              gap={0}
              testID={problems ? 'import-problem' : 'import-skipped'}
            >
              <Text variant="label">{source}</Text>
              <Text variant="small" tone={problems ? 'error' : 'neutral'}>
                {reason}
              </Text>
            </Stack>
          )}
        </Paged>
      </Card>
    </Section>
  );
}
