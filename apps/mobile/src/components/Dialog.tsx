import type { ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { Heading, Text } from './Text';

interface Props {
  title: string;
  message?: string;
  onClose: () => void;
  /** The buttons, and anything above them. */
  children: ReactNode;
}

/** A question over the screen, shown while it is rendered. `Alert.alert` shows nothing on web. */
export function Dialog({ title, message, onClose, children }: Props) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}>
      <View className="flex-1 items-center justify-center bg-scrim px-5 py-16">
        <ScrollView
          className="w-full max-w-96 grow-0 rounded-sheet bg-surface"
          contentContainerClassName="gap-3 p-5">
          <Heading>{title}</Heading>
          {message !== undefined && <Text tone="muted">{message}</Text>}
          <View className="mt-1 gap-2">{children}</View>
        </ScrollView>
      </View>
    </Modal>
  );
}
