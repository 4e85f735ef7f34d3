import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ErrorLine } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { TextField } from '@/components/common/Field';
import { Screen } from '@/components/common/Screen';
import { scaled } from '@/components/common/type';
import { LeaveGuard } from '@/components/modals/LeaveGuard';
import { ImportChoices } from '@/components/transfer/ImportChoices';
import { ImportRows } from '@/components/transfer/ImportRows';
import { SkippedList } from '@/components/transfer/SkippedList';
import { countOf } from '@/domain/format';
import { useAction } from '@/hooks/useAction';
import { useImportPreview, usePastedRota } from '@/hooks/useImport';
import type { ScreenProps } from '@/hooks/useRoutes';
import { confirmImport } from '@/store/actions/transfer';

const EXAMPLE =
  'Mon 9-5\nTue 22:00-06:00\nWed off\nSat 0700-1900, lunch 12:30 30m unpaid';

/** Previews the shifts in pasted text or a calendar file. Nothing is saved before Confirm. */
export function Import({ route }: ScreenProps<'Import'>) {
  const { calendar } = route.params;
  const [text, setText] = useState(calendar ? undefined : '');
  const pasted = usePastedRota(text);
  const found = calendar ?? pasted.found;
  const action = useAction(found);
  const [done, setDone] = useState(false);
  const { preview, choices, choose } = useImportPreview(
    action.busy || done ? undefined : found,
  );
  const skipped = found?.reading.skipped ?? [];
  const changes = preview
    ? preview.rows.filter(
        ({ outcome }) => outcome === 'new' || outcome === 'update',
      ).length + preview.cancelled.length
    : 0;

  return (
    <Screen
      title={calendar ? 'Import calendar' : 'Paste a rota'}
      subtitle={calendar?.name}
      footer={
        <>
          <ErrorLine
            testID="import-error"
            text={pasted.error ?? action.error}
          />
          <Button
            testID="import-confirm"
            label={
              changes
                ? `Confirm ${countOf(changes, preview?.cancelled.length ? 'change' : 'shift')}`
                : 'Confirm'
            }
            busy={action.busy}
            disabled={!pasted.current || !(changes || preview?.rows.length)}
            onPress={() =>
              preview && action.run(confirmImport(preview), () => setDone(true))
            }
          />
        </>
      }
    >
      {!calendar && (
        <TextField
          testID="paste-text"
          label="From a message or a spreadsheet"
          placeholder={EXAMPLE}
          multiline
          autoFocus
          autoCorrect={false}
          style={styles.text}
          value={text}
          onChangeText={setText}
        />
      )}
      <SkippedList problems items={skipped.filter(({ problem }) => problem)} />
      {preview && text !== '' && (
        <>
          <ImportChoices preview={preview} choices={choices} choose={choose} />
          <ImportRows preview={preview} />
        </>
      )}
      <SkippedList items={skipped.filter(({ problem }) => !problem)} />
      <LeaveGuard changed={!!text} done={done} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  text: { height: scaled(160), textAlignVertical: 'top' },
});
