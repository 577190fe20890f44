import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from '~/api/queryClient';
import { useCartSync } from '~/hooks/useCartSync';
import { useLaunch } from '~/hooks/useLaunch';
import { Toast } from '~/layouts/Toast';
import { Navigation } from '~/navigation/Navigation';
import { COLUMN_WIDTH } from '~/theme/sizes';

function Shop() {
  useCartSync();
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
              {ready && <Shop />}
            </View>
          </View>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
