import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { StatusBar, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { MemberEffects } from './src/components/account/MemberEffects';
import { MemberModelProvider } from './src/components/advice/MemberModelProvider';
import { CrashFallback } from './src/components/common/CrashFallback';
import { OverlayHost } from './src/components/common/OverlayHost';
import { AppSettingsContext } from './src/hooks/useAppSettings';
import { AppNavigator } from './src/navigation/AppNavigator';
import { startApp, type AppDependencies } from './src/startApp';
import { useMember } from './src/stores/account';
import { queryClient } from './src/stores/queryCache';
import { colors } from './src/theme/colors';

function AppContent({ device, settings, errorReporter }: AppDependencies) {
  const [isStarted, setIsStarted] = useState(false);
  const { showBoundary } = useErrorBoundary();
  const member = useMember();
  useEffect(() => {
    startApp({ device, settings, errorReporter }).then(() => setIsStarted(true), showBoundary);
  }, [device, settings, errorReporter, showBoundary]);

  if (!isStarted) {
    return null;
  }
  return (
    <AppSettingsContext value={settings}>
      <QueryClientProvider client={queryClient}>
        <MemberModelProvider>
          {/* First, so that the sync has started when a screen's effect asks for a pull. */}
          {member && <MemberEffects key={member.id} member={member} />}
          <AppNavigator />
          <OverlayHost />
        </MemberModelProvider>
      </QueryClientProvider>
    </AppSettingsContext>
  );
}

export function App(props: AppDependencies) {
  return (
    <SafeAreaProvider style={styles.root}>
      <StatusBar barStyle="light-content" />
      <ErrorBoundary
        FallbackComponent={CrashFallback}
        onError={error => props.errorReporter.captureError(error, { kind: 'crash' })}
      >
        <AppContent {...props} />
      </ErrorBoundary>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  root: { backgroundColor: colors.page },
});
