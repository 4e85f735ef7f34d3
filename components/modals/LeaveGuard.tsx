import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { ConfirmSheet } from './ConfirmSheet';

const askFirst = (event: Event) => event.preventDefault();

/** Asks before a form with changes is left, and leaves it once it is `done`. */
export function LeaveGuard({
  changed,
  done,
}: {
  changed: boolean;
  done: boolean;
}) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  const guarded = changed && !done;
  usePreventRemove(guarded, ({ data }) => setLeaving(data.action));

  useEffect(() => {
    if (done) navigation.goBack();
  }, [done, navigation]);

  useEffect(() => {
    if (!guarded || Platform.OS !== 'web') return undefined;
    window.addEventListener('beforeunload', askFirst);
    return () => window.removeEventListener('beforeunload', askFirst);
  }, [guarded]);

  return (
    leaving && (
      <ConfirmSheet
        title="Discard your changes?"
        text="They haven’t been saved."
        confirm="Discard"
        cancel="Keep editing"
        onConfirm={() => navigation.dispatch(leaving)}
        onClose={() => setLeaving(undefined)}
      />
    )
  );
}
