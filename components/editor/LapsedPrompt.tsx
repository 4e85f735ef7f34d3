import { formatClock } from '@/domain/format';
import { breakClock, placeBreaks } from '@/domain/shift/plan';
import type { PlanForm } from '@/hooks/usePlanForm';
import { useLocale } from '@/hooks/useStore';
import { useTier } from '@/hooks/useTier';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';

/** Shown while a draft has more breaks than the tier can save. */
export function LapsedPrompt({ form: { plan, change } }: { form: PlanForm }) {
  const locale = useLocale();
  const { allows, openPaywall } = useTier();
  if (!plan || allows(plan.breaks.length)) return null;
  return (
    <Banner
      testID="lapsed-prompt"
      tone="accent"
      icon="lock"
      title={`${plan.breaks.length} breaks need Pro`}
      text="Shifts that are already saved keep their breaks and alerts. To save this one, upgrade or choose one break to keep."
    >
      <Button
        testID="lapsed-upgrade"
        grow
        label="Upgrade to Pro"
        onPress={openPaywall}
      />
      {placeBreaks(plan).map(({ item }) => (
        <Button
          key={item.id}
          testID="keep-break"
          kind="secondary"
          grow
          label={`Keep only the ${formatClock(breakClock(plan, item), locale)} ${item.type} break`}
          onPress={() => change({ breaks: [item] })}
        />
      ))}
    </Banner>
  );
}
