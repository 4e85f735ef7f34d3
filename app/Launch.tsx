import { View } from 'react-native';
import { Text } from '@/components/common/Text';
import { CountdownCard } from '@/components/today/CountdownCard';
import { themedStyles } from '@/contexts/ThemeContext';
import { formatDate } from '@/domain/format';
import { useLayout } from '@/hooks/useLayout';
import { useAppSelector } from '@/hooks/useStore';
import { selectToday } from '@/store/selectors/records';
import { selectTodayView } from '@/store/selectors/today';

/** On a phone's width: Today's running countdown, in its place, while the rest is being built. */
export function Launch() {
  const styles = useStyles();
  const { wide } = useLayout();
  const { now, locale } = useAppSelector((state) => state.clock);
  const today = useAppSelector(selectToday);
  const { focus, overlap, suggestions } = useAppSelector(selectTodayView);
  // Otherwise something will stand above or beside the card, and it would jump.
  if (!focus || wide || overlap || suggestions.length > 0) return null;
  return (
    <View style={styles.page}>
      <Text variant="title">Today</Text>
      <Text variant="small" muted style={styles.date}>
        {formatDate(today, 'long', locale)}
      </Text>
      <CountdownCard timeline={focus} now={now} />
    </View>
  );
}

const useStyles = themedStyles(() => ({
  page: { paddingHorizontal: 20, paddingTop: 18 },
  date: { marginBottom: 16 },
}));
