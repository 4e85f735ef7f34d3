import { ActivityIndicator } from 'react-native';
import { formatDate } from '@/domain/format';
import { wallClock } from '@/domain/zones';
import { useAction } from '@/hooks/useAction';
import { useAppSelector, useLocale } from '@/hooks/useStore';
import { useTier } from '@/hooks/useTier';
import { restorePurchases } from '@/store/actions/billing';
import { ErrorLine } from '../common/Banner';
import { Pill } from '../common/Pill';
import { Group, Row, Section } from '../common/Section';

export function SubscriptionSettings() {
  const locale = useLocale();
  const { isPro, openPaywall } = useTier();
  const zone = useAppSelector((state) => state.clock.zone);
  const expiresAt = useAppSelector(
    (state) => state.local.entitlement.expiresAt,
  );
  const restoring = useAction(isPro);
  const until =
    expiresAt &&
    `Paid until ${formatDate(wallClock(expiresAt, zone).date, 'dayMonthYear', locale)}`;

  return (
    <Section title="Subscription">
      <Group>
        <Row
          icon="award"
          tone="meal"
          title="Your plan"
          detail={isPro ? until : 'One break a shift'}
        >
          <Pill
            testID="tier"
            tone={isPro ? 'comfort' : 'neutral'}
            label={isPro ? 'Pro' : 'Free'}
          />
        </Row>
        <Row
          testID="open-paywall"
          icon="zap"
          title={isPro ? 'See plans' : 'Get Kettletime Pro'}
          detail="More breaks, and auto-schedule"
          onPress={openPaywall}
        />
        <Row
          testID="restore-purchases"
          icon="rotate-ccw"
          tone="overnight"
          title="Restore purchases"
          onPress={() => restoring.run(restorePurchases())}
        >
          {restoring.busy && <ActivityIndicator aria-label="Restoring" />}
        </Row>
      </Group>
      <ErrorLine testID="restore-error" text={restoring.error} />
    </Section>
  );
}
