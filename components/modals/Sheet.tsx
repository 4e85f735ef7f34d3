import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '@/contexts/ThemeContext';
import { useLayout } from '@/hooks/useLayout';
import { IconButton } from '../common/Button';
import { submitOnEnter } from '../common/keys';
import { Fill, Inline, Stack } from '../common/Layout';
import { Text } from '../common/Text';

interface Props {
  title: string;
  onClose(): void;
  onSubmit?(): unknown;
  footer?: ReactNode;
  testID?: string;
  children: ReactNode;
}

/** A bottom sheet on a phone and a centred dialog on a wider screen, open while it is drawn. */
export function Sheet({
  title,
  onClose,
  onSubmit,
  footer,
  testID,
  children,
}: Props) {
  const styles = useStyles();
  const { wide } = useLayout();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      // A fade moves nothing, so it suits reduced motion too.
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.scrim,
          wide && styles.centred,
          { paddingTop: top + 16, paddingLeft: left, paddingRight: right },
        ]}
      >
        <View
          style={StyleSheet.absoluteFill}
          // A stray press outside must not throw away what was typed in a form.
          onStartShouldSetResponder={() => !footer}
          onResponderRelease={onClose}
        />
        <View
          testID={testID}
          onAccessibilityEscape={onClose}
          {...submitOnEnter(onSubmit)}
          style={[
            styles.sheet,
            wide && styles.dialog,
            wide ? { marginBottom: bottom + 16 } : { paddingBottom: bottom },
          ]}
        >
          <Inline style={styles.header}>
            <Fill>
              <Text variant="figure" level={2}>
                {title}
              </Text>
            </Fill>
            <IconButton
              testID="close-sheet"
              icon="x"
              label="Close"
              onPress={onClose}
            />
          </Inline>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer ? (
            <Stack gap={10} style={styles.footer}>
              {footer}
            </Stack>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  centred: { justifyContent: 'center', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    backgroundColor: colors.card,
  },
  dialog: { width: 520, borderRadius: 20 },
  header: {
    paddingLeft: 20,
    paddingRight: 8,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  content: { gap: 16, padding: 20 },
  footer: {
    paddingHorizontal: 20,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
