import { View, type ViewProps } from 'react-native';
import { themedStyles, useColors } from '@/contexts/ThemeContext';
import type { Tone } from '@/domain/palette';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { scaled } from './type';

export function useCardStyle(edge?: Tone) {
  const colors = useColors();
  const { card } = useStyles();
  return [
    card,
    edge && { borderLeftWidth: 4, borderLeftColor: colors[edge].fill },
  ];
}

export function Card({ edge, style, ...rest }: ViewProps & { edge?: Tone }) {
  return <View {...rest} style={[useCardStyle(edge), style]} />;
}

export interface Action {
  label: string;
  icon: IconName;
  tone: Tone;
  testID: string;
  onPress(): unknown;
}

export function ActionCards({ actions }: { actions: Action[] }) {
  return (
    <View style={useStyles().grid}>
      {actions.map((action) => (
        <ActionCard key={action.testID} {...action} />
      ))}
    </View>
  );
}

function ActionCard({ label, icon, tone, ...rest }: Action) {
  return (
    <Touchable {...rest} style={[useCardStyle(tone), useStyles().action]}>
      <Icon name={icon} tone={tone} />
      <Text variant="label">{label}</Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: 12,
    padding: 16,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: scaled(140),
    minWidth: '45%',
    borderRadius: 12,
  },
}));
