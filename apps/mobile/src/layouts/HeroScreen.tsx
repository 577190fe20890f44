import type { ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { TabName } from '~/navigation/types';
import { Doodles } from './Doodles';
import { Screen } from './Screen';

interface Props extends Pick<ScrollViewProps, 'refreshControl'> {
  tab: TabName;
  /** The part of the red header that stays. */
  pinned: ReactNode;
  /** The part that collapses as the body scrolls over it. */
  hero?: ReactNode;
  grey?: boolean;
  children: ReactNode;
}

/** A tab's screen: the red header with the rounded body over it. */
export function HeroScreen({ tab, pinned, hero, grey, refreshControl, children }: Props) {
  const { top } = useSafeAreaInsets();
  const ground = grey ? 'bg-page' : 'bg-surface';
  return (
    <Screen redHeader liveOrder={tab !== 'BonusCard'} tab={tab} grey={grey}>
      <View className="absolute inset-x-0 top-0 h-2/3 bg-brand">
        <Doodles />
      </View>
      <View className="px-4 pb-3" style={{ paddingTop: top + 12 }}>
        {pinned}
      </View>
      <ScrollView
        className="rounded-t-sheet"
        contentContainerClassName="grow"
        showsVerticalScrollIndicator={false}
        refreshControl={refreshControl}>
        {hero}
        <View className={`grow rounded-t-sheet ${ground}`}>{children}</View>
      </ScrollView>
    </Screen>
  );
}
