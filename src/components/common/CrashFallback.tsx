import type { FallbackProps } from 'react-error-boundary';
import { EmptyState } from './EmptyState';
import { ScrollContent } from './Screen';

export function CrashFallback({ resetErrorBoundary }: FallbackProps) {
  return (
    <ScrollContent>
      <EmptyState
        scene="error"
        title="Something went wrong"
        hint="Corklight couldn’t show this screen. Everything you saved is safe."
        actions={[{ label: 'Start again', onPress: resetErrorBoundary }]}
      />
    </ScrollContent>
  );
}
