import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Heading, Text } from '~/components/Text';
import { Touchable } from '~/components/Touchable';

export const Group = ({ title, children }: { title: string; children: ReactNode }) => (
  <View role="group" aria-label={title} className="gap-1 border-t border-line py-3">
    <Heading size="body">{title}</Heading>
    {children}
  </View>
);

/** Each tap on "Show more" adds this many, so a shop with thousands of brands stays quick. */
const MORE = 40;

/** The first options of a long list, with every chosen one, and a button for more. */
export function useFolded<T>(options: T[], first: number, isChosen: (option: T) => boolean) {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(first);
  const shown = options.filter(
    (option, i) => i < limit || options.length <= limit + 2 || isChosen(option)
  );
  const left = options.length - shown.length;
  const more = left > 0 && (
    <Touchable onPress={() => setLimit(limit + MORE)} className="justify-center self-start">
      <Text size="small" tone="accent" weight="semibold">
        {t('catalogue.filters.showMore', { left })}
      </Text>
    </Touchable>
  );
  return { shown, more };
}
