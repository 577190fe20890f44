import { View } from 'react-native';
import { Chip } from '~/components/Chip';
import { useFormat } from '~/localization/format';
import { countsOf, toggled } from '../filters';
import { Group, useFolded } from './Group';
import type { Draft } from './useDraft';

interface Props<T> {
  draft: Draft;
  name: 'gender' | 'age' | 'size';
  title: string;
  /** The values worth offering, in order. */
  options: readonly T[];
  chosen?: T[];
  labelOf: (value: T) => string;
}

export function ChipGroup<T extends string>(props: Props<T>) {
  const { draft, name, title, options, chosen = [], labelOf } = props;
  const { number } = useFormat();
  const counts = countsOf(draft.counted?.[name]);
  const all = [...new Set([...options, ...chosen])];
  const { shown, more } = useFolded(all, 12, (value) => chosen.includes(value));
  if (all.length === 0) return null;
  return (
    <Group title={title}>
      <View className="flex-row flex-wrap gap-x-2">
        {shown.map((value) => {
          const on = chosen.includes(value);
          const count = counts.get(value) ?? 0;
          return (
            <Chip
              key={value}
              label={labelOf(value)}
              count={number(count)}
              on={on}
              kind={count > 0 ? 'outline' : 'spent'}
              disabled={count === 0 && !on}
              onPress={() => draft.change({ [name]: toggled(chosen, value) })}
            />
          );
        })}
      </View>
      {more}
    </Group>
  );
}
