import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ListQuery } from '~/api/catalogue';
import { TopCategories } from '~/components/category/TopCategories';
import { SearchField } from '~/components/SearchField';
import { Doodles } from '~/layouts/Doodles';
import { Screen } from '~/layouts/Screen';
import { BackButton } from '~/layouts/TitleBar';
import { push } from '~/navigation/navigator';
import type { ScreenProps } from '~/navigation/types';
import { rememberSearch } from '~/store/recentSearches';
import { readLink } from '../productList/filters';
import { RecentSearches } from './RecentSearches';
import { Suggestions } from './Suggestions';

const LONGEST_QUERY = 200;

function open(query: ListQuery) {
  if (query.q) rememberSearch(query.q);
  Keyboard.dismiss();
  push('ProductList', query);
}

export function SearchScreen({ route }: ScreenProps<'Search'>) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const [typed, setTyped] = useState(() => readLink(route.params).scope.q ?? '');
  const q = typed.trim();
  const header = (
    <View className="bg-brand">
      <Doodles />
      <View
        className="flex-row items-center gap-2 pb-3 pl-3.5 pr-4"
        style={{ paddingTop: top + 12 }}>
        <BackButton kind="raised" />
        <SearchField
          autoFocus
          label={t('catalogue.search.title')}
          placeholder={t('catalogue.search.placeholder')}
          maxLength={LONGEST_QUERY}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={() => q && open({ q })}
          className="flex-1 bg-surface"
        />
      </View>
      <View className="h-5 rounded-t-sheet bg-surface" />
    </View>
  );
  return (
    <Screen redHeader header={header}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="pb-4">
        {q ? (
          <Suggestions q={q} onOpen={open} />
        ) : (
          <>
            <RecentSearches onSearch={(text) => open({ q: text })} />
            <TopCategories />
          </>
        )}
      </ScrollView>
    </Screen>
  );
}
