import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '~/components/Button';
import { Heading } from '~/components/Text';
import { forgetSearches, useRecentSearches } from '~/store/recentSearches';
import { SearchRow } from './SearchRow';

export function RecentSearches({ onSearch }: { onSearch: (q: string) => void }) {
  const { t } = useTranslation();
  const { texts } = useRecentSearches();
  if (texts.length === 0) return null;
  return (
    <View className="pb-3">
      <View className="flex-row items-center pl-4">
        <Heading className="flex-1">{t('catalogue.search.recent')}</Heading>
        <Button kind="quiet" label={t('catalogue.search.forget')} onPress={forgetSearches} />
      </View>
      {texts.map((text) => (
        <SearchRow key={text} icon={Clock} text={text} onPress={() => onSearch(text)} />
      ))}
    </View>
  );
}
