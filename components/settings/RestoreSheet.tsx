import { countOf } from '@/domain/format';
import { isLive } from '@/domain/records/schema';
import { useAction } from '@/hooks/useAction';
import { restoreBackup, type RestorePreview } from '@/store/actions/backup';
import { Banner, ErrorLine } from '../common/Banner';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { Sheet } from '../modals/Sheet';

export function RestoreSheet({
  preview,
  onClose,
}: {
  preview: RestorePreview;
  onClose(): void;
}) {
  const action = useAction();
  const { name, records, kept, damaged } = preview;
  const contents = (
    ['shift', 'template', 'repeat', 'settings'] as const
  ).flatMap((kind) => {
    const count = records.filter((record) => isLive(record, kind)).length;
    if (count === 0) return [];
    return kind === 'settings' ? 'your settings' : countOf(count, kind);
  });

  return (
    <Sheet
      title="Restore a backup"
      onClose={onClose}
      footer={
        records.length > 0 && (
          <>
            <ErrorLine testID="restore-failed" text={action.error} />
            <Button
              testID="restore-confirm"
              label="Restore"
              busy={action.busy}
              onPress={() => action.run(restoreBackup(preview), onClose)}
            />
          </>
        )
      }
    >
      <Text variant="small" muted>
        {name}
      </Text>
      <Text testID="restore-preview" variant="strong">
        {records.length > 0
          ? `This restores ${contents.join(', ') || 'the days removed from repeats'}.`
          : 'There is nothing to restore.'}
      </Text>
      {kept > 0 && (
        <Text muted>
          It leaves alone {countOf(kept, 'item')} that you already have, or have
          changed or deleted since.
        </Text>
      )}
      {damaged > 0 && (
        <Banner
          tone="meal"
          icon="alert-triangle"
          text={`It leaves out ${countOf(damaged, 'item')} too damaged to read.`}
        />
      )}
    </Sheet>
  );
}
