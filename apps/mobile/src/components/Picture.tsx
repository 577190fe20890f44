import { Image, type ImageProps } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { View } from 'react-native';
import { mediaUrl } from '~/api/address';
import { Icon } from './Icon';

interface Props extends Pick<ImageProps, 'contentFit' | 'priority' | 'placeholder'> {
  imageKey: string | null | undefined;
  width: number;
  height?: number;
  /** Left out for a picture whose meaning is in the text beside it. */
  label?: string;
  className?: string;
}

const FILL = { width: '100%', height: '100%' } as const;

/** A picture from the shop, or a placeholder when there is none or it fails. */
export function Picture({
  imageKey,
  width,
  height = width,
  label = '',
  className = 'bg-page',
  ...rest
}: Props) {
  const [failedKey, setFailedKey] = useState<string>();
  return (
    <View
      style={{ width, height }}
      className={`items-center justify-center overflow-hidden ${className}`}>
      {imageKey && imageKey !== failedKey ? (
        <Image
          source={mediaUrl(imageKey, width)}
          recyclingKey={imageKey}
          alt={label}
          accessibilityLabel={label}
          cachePolicy="memory-disk"
          style={FILL}
          onError={() => setFailedKey(imageKey)}
          {...rest}
        />
      ) : (
        <Icon icon={ImageOff} colour="edge" size={Math.min(40, width / 3)} />
      )}
    </View>
  );
}
