import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { countOf } from '@/domain/format';
import { PLACES } from '@/domain/rest/places';
import { useSettings } from '@/hooks/useSettings';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { chooseAutoClear, settleAutoClear } from '@/store/actions/autoClear';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Group, Section } from '../common/Section';
import { SelectRow } from './SelectRow';

const PROGRESS_MODES = [
  { value: 'time', label: 'Time left' },
  { value: 'percent', label: 'Percent' },
] as const;
const DELAYS = [
  { value: 'off', label: 'Off' },
  { value: '1d', label: 'After 1 day' },
  { value: '7d', label: 'After 7 days' },
] as const;
const REST_PLACES = [
  { value: 'off', label: 'Off' },
  ...PLACES.map(({ id, name }) => ({ value: id, label: name })),
];

export function ShiftSettings() {
  const dispatch = useAppDispatch();
  const [settings, change] = useSettings();
  const pending = useAppSelector((state) => state.local.pendingAutoClear);
  const [atOnce, setAtOnce] = useState(0);
  const settle = useCallback(
    (goAhead: boolean) => void dispatch(settleAutoClear(goAhead)),
    [dispatch],
  );
  useFocusEffect(useCallback(() => () => settle(true), [settle]));

  return (
    <Section title="Shifts">
      {pending && atOnce > 0 && (
        <Banner
          testID="auto-clear-warning"
          tone="error"
          icon="trash-2"
          title={`${countOf(atOnce, 'finished shift')} will be removed`}
          text="That happens when you leave Settings, and takes those hours out of your history for good."
        >
          <Button
            testID="auto-clear-keep"
            kind="secondary"
            label="Keep my history"
            onPress={() => settle(false)}
          />
          <Button
            testID="auto-clear-now"
            kind="danger"
            label="Remove now"
            onPress={() => settle(true)}
          />
        </Banner>
      )}
      <Group>
        <SelectRow
          testID="auto-clear"
          icon="trash-2"
          tone="error"
          label="Auto-clear"
          detail="Finished shifts"
          value={pending ?? settings.autoClear}
          options={DELAYS}
          onChange={(choice) =>
            dispatch(chooseAutoClear(choice)).then(setAtOnce)
          }
        />
        <SelectRow
          testID="progress-mode"
          icon="loader"
          label="Progress"
          detail="On Today"
          value={settings.progressMode}
          options={PROGRESS_MODES}
          onChange={(progressMode) => change({ progressMode })}
        />
        <SelectRow
          testID="rest-break-place"
          icon="shield"
          tone="comfort"
          label="Rest-break check"
          detail="A guide, not legal advice"
          value={settings.restBreakPlace ?? 'off'}
          options={REST_PLACES}
          onChange={(id) =>
            change({ restBreakPlace: id === 'off' ? undefined : id })
          }
        />
      </Group>
    </Section>
  );
}
