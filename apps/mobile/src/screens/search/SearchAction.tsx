import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '~/components/RoundButton';
import { push } from '~/navigation/navigator';

/** The title bar's way to Search, which starts from `q`. */
export function SearchAction({ q }: { q?: string }) {
  const { t } = useTranslation();
  return (
    <RoundButton
      icon={Search}
      label={t('catalogue.search.title')}
      onPress={() => push('Search', q ? { q } : undefined)}
    />
  );
}
