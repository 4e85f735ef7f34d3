import type { ComponentProps } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { ScrollView } from 'react-native';
import { themedStyles } from '@/contexts/ThemeContext';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

function Trouble(props: Omit<ComponentProps<typeof EmptyState>, 'icon'>) {
  return (
    <ScrollView
      role="alert"
      testID="trouble"
      contentContainerStyle={useStyles().page}
    >
      <EmptyState icon="alert-triangle" {...props} />
    </ScrollView>
  );
}

export const CrashView = ({
  resetErrorBoundary,
  onBack,
}: FallbackProps & { onBack?(): void }) => (
  <Trouble
    title="This screen couldn’t be shown"
    text="Your saved shifts and their alerts are not affected."
  >
    <Button label="Try again" onPress={resetErrorBoundary} />
    {onBack && <Button kind="secondary" label="Go back" onPress={onBack} />}
  </Trouble>
);

const STORAGE_TROUBLE = {
  'newer-format': {
    title: 'Update Kettletime',
    text: 'Your shifts were saved by a newer version. They are untouched, and will open once you update.',
  },
  unreadable: {
    title: 'Your shifts can’t be read',
    text: 'This device’s storage is not available. Nothing has been changed. Check that storage is allowed, then open Kettletime again.',
  },
};

export const StorageTrouble = ({
  phase,
}: {
  phase: keyof typeof STORAGE_TROUBLE;
}) => <Trouble {...STORAGE_TROUBLE[phase]} />;

const useStyles = themedStyles(() => ({
  page: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    maxWidth: 480,
    padding: 20,
  },
}));
