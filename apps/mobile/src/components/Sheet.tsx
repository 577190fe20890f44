import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useRef, type ReactNode, type RefObject } from 'react';
import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH } from '~/theme/sizes';

const HEIGHT = ['100%'];
const COLUMN = { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' } as const;

// The library's own parts announce themselves, in English, as sliders.
const Backdrop = (props: BottomSheetBackdropProps) => (
  <View aria-hidden className="absolute inset-0">
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole={null}
    />
  </View>
);

const Background = (_: BottomSheetBackgroundProps) => (
  <View className="pointer-events-none absolute inset-0 rounded-t-sheet bg-surface" />
);

const Handle = () => (
  <View className="items-center pb-2 pt-3">
    <View className="h-1 w-10 rounded-full bg-edge" />
  </View>
);

export const useSheet = () => useRef<BottomSheet>(null);

interface Props {
  ref: RefObject<BottomSheet | null>;
  label: string;
  onClosed: () => void;
  children: ReactNode;
}

/** A tall sheet, open while it is rendered. The modal gives it Android's back button and the focus. */
export function Sheet({ ref, label, onClosed, children }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={() => ref.current?.close()}>
      <KeyboardAvoidingView behavior="padding" style={COLUMN}>
        {/* Takes a browser's first focus, which would scroll the sheet while it is still sliding in. */}
        <View tabIndex={-1} />
        <GestureHandlerRootView>
          <BottomSheet
            ref={ref}
            snapPoints={HEIGHT}
            topInset={top + 24}
            enableDynamicSizing={false}
            enablePanDownToClose
            // Dragging the content would take the gesture from its sliders.
            enableContentPanningGesture={false}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            backdropComponent={Backdrop}
            backgroundComponent={Background}
            handleComponent={Handle}
            onClose={onClosed}>
            <View className="flex-1" style={{ paddingBottom: bottom }}>
              {children}
            </View>
          </BottomSheet>
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
    </Modal>
  );
}
