import { useNavigation } from '@react-navigation/native';
import type { ComponentType, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { lazyComponent } from '@/components/common/lazyComponent';
import { CrashView } from '@/components/common/Trouble';

export const loadScreens = () => import('./laterScreens');

export const later = (name: keyof Awaited<ReturnType<typeof loadScreens>>) =>
  lazyComponent(async () => (await loadScreens())[name] as ComponentType);

function Guarded({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  return (
    <ErrorBoundary
      fallbackRender={(props) => (
        <CrashView
          {...props}
          onBack={navigation.canGoBack() ? navigation.goBack : undefined}
        />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}

/** A screen that fails to load or to draw shows a way on. */
export const guarded = ({ children }: { children: ReactNode }) => (
  <Guarded>{children}</Guarded>
);
