import type { LiveActivity } from 'expo-widgets';
import type { Instant } from '@/domain/calendar';
import {
  activityOf,
  needsRenewal,
  type Activity,
  type ActivityProps,
} from '@/domain/glance/cards';
import type { Glance, GlanceView } from '@/services/interfaces/glance';
import { TODAY_URL } from '../link';
import { memo } from '../memo';
import shiftActivity from './ShiftActivity';

/** iOS tells neither an activity's age nor what it holds. */
const latest = memo<{ id: string; startedAt: Instant; holds: string }>(
  'activity',
);

function start({ props, staleAt }: Activity) {
  try {
    return shiftActivity.start(props, TODAY_URL, new Date(staleAt));
  } catch {
    // Live Activities are switched off, or the app has just left the foreground.
    return undefined;
  }
}

const endAllBut = (keep?: string) =>
  Promise.all(
    shiftActivity
      .getInstances()
      .filter((instance) => instance.getId() !== keep)
      .map((instance) => instance.end('immediate')),
  );

async function findRunning() {
  const known = await latest.read();
  const instances = shiftActivity.getInstances();
  const ours = instances.find((instance) => instance.getId() === known?.id);
  if (known && ours) return { ...known, instance: ours };
  // One of unknown age counts as about to expire.
  const [instance] = instances;
  return (
    instance && { instance, id: instance.getId(), startedAt: 0, holds: '' }
  );
}

async function reconcile(view: GlanceView) {
  const { now } = view.moment;
  const anew = activityOf(view, now);
  if (!anew) {
    await endAllBut();
    return;
  }

  const running = await findRunning();
  const wantsNew = !running || needsRenewal(anew, running.startedAt, now);
  // The new one starts before the old one ends, so a refusal leaves one on show.
  const id = wantsNew && view.visible ? start(anew)?.getId() : undefined;
  await endAllBut(id ?? running?.id);
  if (id) {
    await latest.write({ id, startedAt: now, holds: JSON.stringify(anew) });
    return;
  }

  const wanted = running && activityOf(view, running.startedAt);
  const holds = JSON.stringify(wanted);
  if (!wanted || holds === running.holds) return;
  await running.instance.update(wanted.props, new Date(wanted.staleAt));
  await latest.write({ id: running.id, startedAt: running.startedAt, holds });
}

export function createActivityGlance(): Glance {
  // iOS leaves an expired activity on show but unlisted, so only a kept handle can clear it.
  let kept: LiveActivity<ActivityProps> | undefined;
  return {
    async show(view) {
      if (shiftActivity.getInstances().length === 0) {
        // It rejects if the activity has already left the screen.
        await kept?.end('immediate').catch(() => undefined);
      }
      await reconcile(view);
      [kept] = shiftActivity.getInstances();
    },
  };
}
