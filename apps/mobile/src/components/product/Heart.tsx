import HeartIcon from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '~/components/RoundButton';
import { setFavourite, useIsFavourite } from '~/hooks/useFavourite';

export function Heart({ productId, small }: { productId: string; small?: boolean }) {
  const { t } = useTranslation();
  const saved = useIsFavourite(productId);
  return (
    <RoundButton
      kind="raised"
      role="checkbox"
      aria-checked={saved}
      icon={HeartIcon}
      label={t('catalogue.favourite')}
      small={small}
      filled={saved}
      onPress={() => setFavourite(productId, !saved)}
    />
  );
}
