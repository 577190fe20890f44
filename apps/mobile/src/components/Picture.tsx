import { Image, type ImageProps } from 'expo-image';
import type { LucideIcon } from 'lucide-react-native';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { View } from 'react-native';
import { mediaUrl } from '~/api/address';
import { Icon } from './Icon';

interface Props extends Pick<ImageProps, 'contentFit' | 'priority'> {
  imageKey: string | null | undefined;
  width: number;
  height?: number;
  /** Left out for a picture whose meaning is in the text beside it. */
  label?: string;
  /** The width of a smaller copy that is already loaded, shown until this one is. */
  previewWidth?: number;
  fallback?: LucideIcon;
  className?: string;
}

const FILL = { width: '100%', height: '100%' } as const;

/** A picture from the shop, or a placeholder when there is none or it fails. */
export function Picture({
  imageKey,
  width,
  height = width,
  label = '',
  previewWidth,
  fallback = ImageOff,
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
          placeholder={previewWidth ? mediaUrl(imageKey, previewWidth) : undefined}
          placeholderContentFit="contain"
          recyclingKey={imageKey}
          alt={label}
          accessibilityLabel={label}
          cachePolicy="memory-disk"
          style={FILL}
          onError={() => setFailedKey(imageKey)}
          {...rest}
        />
      ) : (
        <Icon icon={fallback} colour="edge" size={Math.min(40, width / 2)} />
      )}
    </View>
  );
}
