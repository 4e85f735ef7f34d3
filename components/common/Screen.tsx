import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '@/contexts/ThemeContext';
import { useIsCurrent } from '@/hooks/useIsCurrent';
import { useScreenFocus } from '@/hooks/useScreenFocus';
import { IconButton } from './Button';
import { submitOnEnter } from './keys';
import { Fill, Inline, Stack } from './Layout';
import { NoticeBar } from './NoticeBar';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  /** A tab has a large title and no way back. */
  tab?: boolean;
  /** Room for two columns. */
  broad?: boolean;
  /** Makes the way back a Close button with this test ID. */
  closeID?: string;
  /** When this changes, the screen scrolls back to its top. */
  subject?: string;
  action?: ReactNode;
  footer?: ReactNode;
  onSubmit?(): unknown;
  testID?: string;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  tab,
  broad,
  closeID,
  subject,
  action,
  footer,
  onSubmit,
  testID,
  children,
}: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const current = useIsCurrent();
  const focus = useScreenFocus(focused, !tab);
  const insets = useSafeAreaInsets();
  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    const view = scroller.current;
    return subject === undefined
      ? undefined
      : () => view?.scrollTo({ y: 0, animated: false });
  }, [subject]);

  const column = [styles.column, broad && styles.broad];
  const safe = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: tab || footer ? 0 : insets.bottom,
  };

  const heading = (
    <Inline wrap gap={8} style={styles.heading}>
      <Fill min={tab ? 150 : 100} gap={0}>
        <Text variant={tab ? 'title' : 'figure'} level={1}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="small" muted>
            {subtitle}
          </Text>
        )}
      </Fill>
      {action}
    </Inline>
  );

  return (
    <View
      testID={testID}
      role="main"
      {...focus}
      {...submitOnEnter(onSubmit)}
      style={[styles.page, safe, tab && !current && styles.behind]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        {!tab && (
          <Inline gap={4} style={[column, styles.bar]}>
            <IconButton
              testID={closeID ?? (focused ? 'back' : undefined)}
              icon={closeID ? 'x' : 'arrow-left'}
              label={closeID ? 'Close' : 'Back'}
              onPress={navigation.goBack}
            />
            {heading}
          </Inline>
        )}
        <ScrollView
          ref={scroller}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[column, styles.content]}
        >
          {tab && <Inline style={styles.top}>{heading}</Inline>}
          {children}
        </ScrollView>
        <NoticeBar shown={focused} onTab={tab} />
        {footer ? (
          <View style={[styles.footer, { paddingBottom: insets.bottom + 12 }]}>
            <Stack gap={10} style={column}>
              {footer}
            </Stack>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  // A browser would let the Tab key into a tab that is only covered.
  behind: { display: Platform.OS === 'web' ? 'none' : 'flex' },
  column: {
    width: '100%',
    maxWidth: 640,
    alignSelf: 'center',
    paddingHorizontal: 20,
  },
  broad: { maxWidth: 1040 },
  bar: { paddingLeft: 8, paddingVertical: 10 },
  top: { marginTop: 14 },
  heading: { flex: 1 },
  content: { gap: 16, paddingTop: 4, paddingBottom: 28 },
  footer: {
    paddingTop: 12,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
