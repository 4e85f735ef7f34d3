import { useState } from 'react';
import { countOf } from '@/domain/format';
import { useIsCurrent } from '@/hooks/useIsCurrent';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { orExplain } from '@/store/actions/commit';
import { answerAbsence } from '@/store/sync/answer';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../modals/ConfirmSheet';

/** Asks what to do with records that were synced and are gone from the cloud. */
export function SyncQuestion() {
  const dispatch = useAppDispatch();
  const current = useIsCurrent();
  const question = useAppSelector((state) => state.status.sync.question);
  const [confirming, setConfirming] = useState(false);
  if (!question || !current) return null;
  const items = question.count
    ? countOf(question.count, 'saved item')
    : 'the data';

  function answer(choice: 'keep' | 'remove') {
    setConfirming(false);
    void dispatch(orExplain(answerAbsence(choice)));
  }

  return (
    <Banner
      testID="sync-question"
      tone="meal"
      icon="cloud"
      title={`iCloud no longer has ${items} from this device`}
      text={
        question.otherAccount
          ? 'This may be another iCloud account. Sync is paused until you choose. Keeping uploads your data to it.'
          : 'They may have been deleted on another device while this one was away. Keeping uploads them again.'
      }
    >
      <Button
        testID="sync-keep"
        kind="secondary"
        label="Keep and upload"
        onPress={() => answer('keep')}
      />
      {question.count > 0 && (
        <Button
          testID="sync-remove"
          kind="danger"
          label="Remove here"
          onPress={() => setConfirming(true)}
        />
      )}
      {confirming && (
        <ConfirmSheet
          title={`Remove ${items}?`}
          text="These shifts, templates and repeats are not in iCloud, so this can’t be undone."
          confirm="Remove from this device"
          cancel="Not now"
          onConfirm={() => answer('remove')}
          onClose={() => setConfirming(false)}
        />
      )}
    </Banner>
  );
}
