import { useState } from 'react';
import { countOf } from '@/domain/format';
import { useAction } from '@/hooks/useAction';
import { useAppSelector } from '@/hooks/useStore';
import {
  exportBackup,
  pickBackup,
  type RestorePreview,
} from '@/store/actions/backup';
import { ErrorLine } from '../common/Banner';
import { Group, Row, Section } from '../common/Section';
import { RestoreSheet } from './RestoreSheet';
import { SyncQuestion } from './SyncQuestion';
import { SyncRow } from './SyncRow';

export function DataSettings() {
  const setAside = useAppSelector((state) => state.status.storage.setAside);
  const [preview, setPreview] = useState<RestorePreview>();
  const action = useAction();
  return (
    <Section title="Your data">
      <SyncQuestion />
      <Group>
        <SyncRow />
        {setAside > 0 && (
          <Row
            testID="set-aside"
            icon="alert-triangle"
            tone="error"
            title={`${countOf(setAside, 'damaged record')} set aside`}
            detail="Everything else has loaded. Check your schedule for a gap."
          />
        )}
        <Row
          testID="back-up"
          icon="download"
          tone="comfort"
          title="Back up"
          detail="Shifts, templates and settings, as one file"
          onPress={() => action.run(exportBackup())}
        />
        <Row
          testID="restore-backup"
          icon="upload"
          tone="overnight"
          title="Restore a backup"
          detail="Adds to what is here"
          onPress={() => action.run(pickBackup(), setPreview)}
        />
      </Group>
      <ErrorLine testID="backup-error" text={action.error} />
      <Group>
        <Row
          icon="lock"
          tone="neutral"
          title="Privacy"
          detail="No account, no analytics and no server. Your shifts stay on this device and in your own iCloud, unless you share a file."
        />
      </Group>
      {preview && (
        <RestoreSheet preview={preview} onClose={() => setPreview(undefined)} />
      )}
    </Section>
  );
}
