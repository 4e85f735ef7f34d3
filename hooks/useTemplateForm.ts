import { useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { readName } from '@/domain/input';
import { UNSAVED, type Plan, type Template } from '@/domain/records/schema';
import { copyPlan } from '@/domain/shift/plan';
import { saveTemplate } from '@/store/actions/templates';
import { findWeeklyRepeat } from '@/store/selectors/records';
import { useAction } from './useAction';
import { useAppSelector } from './useStore';

export const useRepeatsWeekly = (template?: Template) =>
  useAppSelector((state) => !!findWeeklyRepeat(state, template?.id));

/** The draft of a template's name, weekdays and repeat, and the way to save it with `plan`. */
export function useTemplateForm(plan: Plan | undefined, stored?: Template) {
  const { newId } = useServices().device;
  const weekly = useRepeatsWeekly(stored);
  const [id] = useState(() => stored?.id ?? newId());
  const [initial] = useState({
    name: stored?.name ?? '',
    weekdays: stored?.weekdays ?? [],
    weekly,
  });
  const [fields, setFields] = useState(initial);
  const [tried, setTried] = useState(false);
  const action = useAction(JSON.stringify([fields, plan]));
  const name = readName(fields.name);

  function save(onDone: () => void) {
    setTried(true);
    if (!plan || !name.value) return;
    const template: Template = {
      ...(stored ?? { kind: 'template', id, ...UNSAVED }),
      ...(stored ? plan : copyPlan(plan, newId)),
      name: name.value,
      weekdays: [...fields.weekdays].sort(),
    };
    void action.run(saveTemplate(template, fields.weekly), onDone);
  }

  return {
    fields,
    change: (next: Partial<typeof fields>) =>
      setFields((old) => ({ ...old, ...next })),
    changed: JSON.stringify(fields) !== JSON.stringify(initial),
    nameInvalid: tried && !name.value,
    error: (tried && name.error) || action.error,
    save,
  };
}

export type TemplateForm = ReturnType<typeof useTemplateForm>;
