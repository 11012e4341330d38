import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { ErrorFallback } from '@/components/ErrorFallback';

interface Props {
  isTabRoot: boolean;
  children: ReactNode;
}

/** Confines a render error to its screen, so the other tabs stay usable. */
export function ScreenErrorBoundary({ isTabRoot, children }: Props) {
  const navigation = useNavigation();

  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) =>
        isTabRoot ? (
          <ErrorFallback actionLabel="Try again" onAction={resetErrorBoundary} />
        ) : (
          <ErrorFallback actionLabel="Go back" onAction={navigation.goBack} />
        )
      }
    >
      {children}
    </ErrorBoundary>
  );
}
