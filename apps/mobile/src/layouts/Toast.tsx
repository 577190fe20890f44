import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Appear } from '~/components/Appear';
import { Text } from '~/components/Text';
import { Touchable } from '~/components/Touchable';
import { hideToast, useToast } from '~/store/toast';

/** Sits under the header, where it covers neither the keyboard nor a screen's main button. */
export function Toast() {
  const toast = useToast((state) => state.toast);
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.action ? 7000 : 3500);
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;

  const { message, action } = toast;
  return (
    <View className="absolute inset-x-4" style={{ top: top + 64 }}>
      <Appear key={message}>
        <View
          role="alert"
          className="min-h-12 flex-row items-center gap-3 rounded-card bg-navy px-4 shadow-lg">
          <Text size="small" tone="white" className="flex-1 py-3">
            {message}
          </Text>
          {action && (
            <Touchable
              className="justify-center"
              onPress={() => {
                hideToast();
                action.onPress();
              }}>
              <Text size="small" tone="yellow" weight="bold">
                {action.label}
              </Text>
            </Touchable>
          )}
        </View>
      </Appear>
    </View>
  );
}
