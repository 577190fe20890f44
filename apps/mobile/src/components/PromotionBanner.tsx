import type { Promotion } from '@kids-store/core';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { mediaUrl } from '~/api/address';
import { useDeadline } from '~/hooks/useDeadline';
import { Doodles } from '~/layouts/Doodles';
import { push } from '~/navigation/navigator';
import { useColours } from '~/theme/colours';
import { useAppWidth } from '~/theme/sizes';
import { Pill } from './Pill';
import { Text } from './Text';
import { Touchable } from './Touchable';

const COVER = { position: 'absolute', inset: 0 } as const;
const LEFT = { x: 0, y: 0.5 };
const RIGHT = { x: 1, y: 0.5 };

/** The picture may be anything, or missing, so the title has its own shade and the box its own ground. */
export function PromotionBanner({ promotion }: { promotion: Promotion }) {
  const { t } = useTranslation();
  const { navy } = useColours();
  const width = useAppWidth() - 32;
  const deadline = useDeadline();
  const [failedKey, setFailedKey] = useState<string>();
  const { title, bannerKey, discountPercent, endsAt } = promotion;
  // Large text needs the whole width, and so the shade does too.
  const wide = useWindowDimensions().fontScale > 1.15;
  const pictured = bannerKey !== null && bannerKey !== failedKey;
  return (
    <View className="grow overflow-hidden rounded-group bg-navy" style={{ minHeight: width / 2 }}>
      {pictured ? (
        <>
          <Image
            source={mediaUrl(bannerKey, width)}
            alt=""
            accessibilityLabel=""
            cachePolicy="memory-disk"
            contentPosition="right"
            style={COVER}
            onError={() => setFailedKey(bannerKey)}
          />
          <LinearGradient
            colors={[`${navy}B8`, `${navy}9E`, `${navy}00`]}
            locations={wide ? [0, 0.95, 1] : [0, 0.5, 0.72]}
            start={LEFT}
            end={RIGHT}
            style={COVER}
          />
        </>
      ) : (
        <Doodles />
      )}
      <View className={`grow justify-between gap-2 p-4 ${pictured && !wide ? 'w-[56%] pr-0' : ''}`}>
        <Pill
          kind="yellow"
          label={discountPercent ? `−${discountPercent}%` : t('promotions.lowPrices')}
        />
        <View className="gap-1">
          <Text size={pictured ? 'title' : 'large'} weight="bold" tone="white" numberOfLines={4}>
            {title}
          </Text>
          <Text size="small" tone="white">
            {deadline(endsAt)}
          </Text>
        </View>
      </View>
    </View>
  );
}

export const BannerLink = ({ promotion }: { promotion: Promotion }) => (
  <Touchable
    role="link"
    onPress={() => push('Promotion', { id: promotion.id })}
    className="mx-4 grow">
    <PromotionBanner promotion={promotion} />
  </Touchable>
);
