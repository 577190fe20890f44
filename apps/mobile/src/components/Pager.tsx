import { Children, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useAppWidth } from '~/theme/sizes';

const MOST_DOTS = 9;

interface Props {
  label: string;
  /** Where the dots go: under the pages unless this places them. */
  dotsClassName?: string;
  children: ReactNode;
}

/** Pages as wide as the screen, swiped one at a time, with dots. */
export function Pager({ label, dotsClassName = 'pt-2.5', children }: Props) {
  const width = useAppWidth();
  const pages = Children.toArray(children);
  const [page, setPage] = useState(0);
  const dots = Math.min(pages.length, MOST_DOTS);
  const lit = Math.min(dots - 1, Math.floor((page * dots) / pages.length));
  return (
    <View>
      <ScrollView
        horizontal
        pagingEnabled
        role="group"
        aria-label={label}
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setPage(Math.round(nativeEvent.contentOffset.x / width))}>
        {pages.map((content, i) => (
          <View key={i} style={{ width }} className="grow">
            {content}
          </View>
        ))}
      </ScrollView>
      {dots > 1 && (
        <View
          aria-hidden
          className={`pointer-events-none flex-row justify-center gap-1.5 ${dotsClassName}`}>
          {Array.from({ length: dots }, (_, i) => (
            <View
              key={i}
              className={`h-1.5 rounded-full ${i === lit ? 'w-5 bg-brand' : 'w-1.5 bg-edge'}`}
            />
          ))}
        </View>
      )}
    </View>
  );
}
