import { useState } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '@/components/common/Button';
import { Field } from '@/components/common/Field';
import { Select } from '@/components/common/Select';
import { Text } from '@/components/common/Text';
import { Toggle } from '@/components/common/Toggle';
import { themedStyles } from '@/contexts/ThemeContext';
import type { Rig } from './rig';
import type { Conditions } from './standins/conditions';

const FAULTS = [
  ['store', 'Billing store', ['normal', 'slow', 'unreachable', 'refusing']],
  ['cloud', 'Cloud', ['normal', 'refusing', 'signed-out', 'other-account']],
  ['push', 'Push', ['normal', 'slow', 'failing']],
] as const;

export function DevPanel({ rig }: { rig: Rig }) {
  const styles = useStyles();
  const [conditions, setConditions] = useState({ ...rig.conditions });
  const [report, setReport] = useState('');

  function change(next: Partial<Conditions>) {
    rig.setConditions(next);
    setConditions({ ...rig.conditions });
  }
  const seed = () =>
    rig.seedHistory().then(
      () => setReport('Ten years of shifts are stored.'),
      (error: unknown) => setReport(String(error)),
    );

  return (
    <ScrollView
      role="complementary"
      style={styles.panel}
      contentContainerStyle={styles.content}
    >
      <Text variant="heading">Dev tools: {rig.role ?? 'lone phone'}</Text>
      <Toggle
        testID="dev-offline"
        label="Offline"
        value={conditions.offline}
        onChange={(offline) => change({ offline })}
      />
      {FAULTS.map(([name, label, values]) => (
        <Field key={name} label={label}>
          <Select
            testID={`dev-${name}`}
            label={label}
            value={conditions[name]}
            options={values.map((value) => ({ value, label: value }))}
            onChange={(value) => change({ [name]: value })}
          />
        </Field>
      ))}
      <Button
        testID="dev-lapse-pro"
        kind="secondary"
        label="Lapse Pro"
        onPress={rig.lapsePro}
      />
      <Button
        testID="dev-seed-history"
        kind="secondary"
        label="Add ten years of history"
        onPress={seed}
      />
      <Text testID="dev-report" variant="small" muted>
        {report}
      </Text>
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: {
    flexGrow: 0,
    flexShrink: 0,
    width: 260,
    backgroundColor: colors.card,
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
  content: { padding: 16, gap: 16 },
}));
