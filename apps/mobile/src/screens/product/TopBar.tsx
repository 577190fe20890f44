import { View } from 'react-native';
import { Heart } from '~/components/product/Heart';
import { Text } from '~/components/Text';
import { BackButton } from '~/layouts/TitleBar';

/** Floats over the photo. Given a title, it is a solid bar that the page scrolls under. */
export function TopBar({ productId, title }: { productId: string; title?: string }) {
  return (
    <View
      pointerEvents="box-none"
      className={`absolute inset-x-0 top-0 flex-row items-center justify-between gap-2 border-b px-3.5 py-2 ${title ? 'border-line bg-surface' : 'border-transparent bg-transparent'}`}>
      <BackButton kind="raised" />
      {title !== undefined && (
        <Text aria-hidden weight="bold" numberOfLines={1} className="flex-1 text-center">
          {title}
        </Text>
      )}
      <Heart productId={productId} />
    </View>
  );
}
