import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { localPush } from '~/api/localPush';
import { queryClient } from '~/api/queryClient';
import { useAccountUpkeep } from '~/hooks/useAccountUpkeep';
import { useCartSync } from '~/hooks/useCartSync';
import { useLaunch } from '~/hooks/useLaunch';
import { usePush } from '~/hooks/usePush';
import { Crashed } from '~/layouts/Crashed';
import { Toast } from '~/layouts/Toast';
import { Navigation } from '~/navigation/Navigation';
import { reportError, startCrashReports } from '~/services/crashReports';
import { COLUMN_WIDTH } from '~/theme/sizes';

startCrashReports();

function Shop() {
  useAccountUpkeep();
  useCartSync();
  usePush(localPush);
  return (
    <>
      <StatusBar style="auto" />
      <Navigation />
      <Toast />
    </>
  );
}

export function App() {
  const ready = useLaunch();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <View className="flex-1 items-center bg-line">
            <View
              className="w-full flex-1 overflow-hidden bg-surface"
              style={{ maxWidth: COLUMN_WIDTH }}>
              <ErrorBoundary FallbackComponent={Crashed} onError={reportError}>
                {ready && <Shop />}
              </ErrorBoundary>
            </View>
          </View>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
