import { useMemo, useState } from 'react';
import type { Break, Plan } from '@/domain/records/schema';
import { describeProblem } from '@/domain/shift/describe';
import { planProblems } from '@/domain/shift/plan';
import { useLocale } from './useStore';

interface Fields {
  startMinutes?: number;
  endMinutes?: number;
  breaks: Break[];
}

/** The draft of a shift's or a template's hours and breaks. */
export function usePlanForm({ startMinutes, endMinutes, breaks }: Plan) {
  const locale = useLocale();
  const initial: Fields = { startMinutes, endMinutes, breaks };
  const [fields, setFields] = useState(initial);
  const plan = useMemo(() => {
    const whole =
      fields.startMinutes !== undefined && fields.endMinutes !== undefined;
    return whole ? (fields as Plan) : undefined;
  }, [fields]);
  const [problem] = plan ? planProblems(plan) : [];

  return {
    fields,
    /** Undefined while a time is half typed. */
    plan,
    error: plan
      ? problem && describeProblem(plan, problem, locale)
      : 'Enter a start and a finish time',
    changed: JSON.stringify(fields) !== JSON.stringify(initial),
    change: (next: Partial<Fields>) =>
      setFields((old) => ({ ...old, ...next })),
  };
}

export type PlanForm = ReturnType<typeof usePlanForm>;
