import { useTranslation } from 'react-i18next';
import { Pager } from '~/components/Pager';
import { Picture } from '~/components/Picture';
import { useTileWidth } from '~/components/product/ProductTile';
import { useAppWidth } from '~/theme/sizes';

export function Gallery({ imageKeys }: { imageKeys: (string | null)[] }) {
  const { t } = useTranslation();
  const width = useAppWidth();
  const tileWidth = useTileWidth();
  const keys = imageKeys.length > 0 ? imageKeys : [null];
  return (
    <Pager label={t('catalogue.photos')} dotsClassName="absolute inset-x-0 bottom-9">
      {keys.map((key, i) => (
        <Picture
          key={i}
          imageKey={key}
          width={width}
          height={keys[0] ? width : width * 0.6}
          previewWidth={i === 0 ? tileWidth - 2 : undefined}
          priority={i === 0 ? 'high' : 'low'}
          contentFit="contain"
          label={t('catalogue.photo', { number: i + 1, total: keys.length })}
        />
      ))}
    </Pager>
  );
}
