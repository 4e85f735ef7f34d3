import { useState } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/contexts/ThemeContext';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { undoLast } from '@/store/actions/commit';
import { noticeDismissed } from '@/store/slices/notice';
import { Banner } from './Banner';
import { Button, IconButton } from './Button';
import { Card } from './Card';
import { Fill } from './Layout';
import { Text } from './Text';

/** Says what just happened, with Undo; and says so while a change is not yet on the disk. */
export function NoticeBar({
  shown,
  onTab,
}: {
  shown: boolean;
  onTab?: boolean;
}) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const latest = useAppSelector((state) => state.notice);
  // One from before a page opened is about something else.
  const [earlier] = useState(onTab ? null : latest);
  const notice = latest === earlier ? null : latest;
  const unsaved = useAppSelector((state) => state.status.storage.unsaved);
  if (!shown || (!notice && !unsaved)) return null;
  return (
    <View style={styles.area}>
      {unsaved && (
        <Banner
          testID="unsaved"
          tone="error"
          icon="alert-triangle"
          title="Not saved yet"
          text="Storage is full or can’t be written. Keep Kettletime open and free some space; it keeps trying."
        />
      )}
      {notice && (
        <Card edge={notice.problem ? 'error' : 'comfort'} style={styles.bar}>
          <Fill min={120} style={styles.words}>
            <Text testID="notice" variant="small">
              {notice.text}
            </Text>
          </Fill>
          {notice.undo && (
            <Button
              testID="undo"
              kind="plain"
              label="Undo"
              onPress={() => dispatch(undoLast())}
            />
          )}
          <IconButton
            icon="x"
            label="Dismiss"
            onPress={() => dispatch(noticeDismissed())}
          />
        </Card>
      )}
    </View>
  );
}

const useStyles = themedStyles(() => ({
  area: {
    gap: 8,
    paddingVertical: 8,
    paddingHorizontal: 20,
    width: '100%',
    maxWidth: 640,
    alignSelf: 'center',
  },
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 0,
    padding: 2,
    borderRadius: 12,
  },
  words: { paddingLeft: 12, paddingVertical: 8 },
}));
