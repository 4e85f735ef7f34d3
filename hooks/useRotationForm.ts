import { useState } from 'react';
import { isIsoDate } from '@/domain/calendar';
import { NO_DATE, readCycleLength } from '@/domain/input';
import { PRESETS } from '@/domain/repeats/presets';
import { isOvernight } from '@/domain/shift/plan';
import { selectTemplates, selectToday } from '@/store/selectors/records';
import { useAppSelector } from './useStore';

interface Fields {
  presetId: string;
  anchor: string;
  length: string;
  /** The template chosen for each of the preset's roles. */
  roles: Record<number, string | undefined>;
  /** Days changed by hand: a template's ID, or null for a day off. */
  days: Record<number, string | null>;
}

const presetWith = (id: string) =>
  PRESETS.find((preset) => preset.id === id) ?? PRESETS[0];

const startingFrom = (presetId: string) => ({
  presetId,
  length: String(presetWith(presetId).cycle.length),
  days: {},
});

/** The draft of a rotation: a preset, and whatever has been changed in it. */
export function useRotationForm() {
  const templates = useAppSelector(selectTemplates);
  const today = useAppSelector(selectToday);
  const [fields, setFields] = useState<Fields>({
    ...startingFrom(PRESETS[0].id),
    anchor: today,
    roles: {},
  });
  const change = (next: Partial<Fields>) =>
    setFields((old) => ({ ...old, ...next }));
  const preset = presetWith(fields.presetId);
  const length = readCycleLength(fields.length);
  const withId = (id?: string | null) =>
    templates.find((template) => template.id === id);

  // A preset's second role is its nights.
  const templateFor = (role: number) =>
    withId(fields.roles[role]) ??
    templates.find((template) => isOvernight(template) === (role === 1)) ??
    templates[0];

  function dayAt(index: number) {
    if (index in fields.days) return withId(fields.days[index]) ?? null;
    const role = preset.cycle[index] ?? null;
    return role === null ? null : (templateFor(role) ?? null);
  }

  const error = isIsoDate(fields.anchor) ? length.error : NO_DATE;
  const changed = Object.keys(fields.days).length > 0;
  const asPreset = !changed && length.value === preset.cycle.length;
  return {
    templates,
    preset,
    fields,
    error,
    changed,
    name: asPreset ? preset.name : `${length.value}-day rotation`,
    pattern: error
      ? undefined
      : {
          anchor: fields.anchor,
          days: Array.from({ length: length.value ?? 0 }, (_, index) =>
            dayAt(index),
          ),
        },
    change,
    templateFor,
    choosePreset: (id: string) => change(startingFrom(id)),
    /** Steps a day through each template and then to a day off. */
    turnDay(index: number) {
      const next =
        templates[
          templates.findIndex((template) => template === dayAt(index)) + 1
        ];
      change({ days: { ...fields.days, [index]: next?.id ?? null } });
    },
  };
}
