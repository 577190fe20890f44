import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { push } from '~/navigation/navigator';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Looks like the search field in a red header, and opens Search. */
export function SearchButton() {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('catalogue.search.title')}
      onPress={() => push('Search')}
      className="min-h-12 flex-row items-center gap-2.5 rounded-card bg-surface px-3.5">
      <Icon icon={Search} colour="accent" />
      <Text tone="muted" numberOfLines={1} className="flex-1">
        {t('catalogue.search.placeholder')}
      </Text>
    </Touchable>
  );
}
