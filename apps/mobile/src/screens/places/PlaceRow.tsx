import type { ReactNode } from 'react';
import { View, type PressableProps } from 'react-native';
import { PlaceLines } from '~/components/ordering/Destination';
import { Text } from '~/components/Text';
import { Touchable } from '~/components/Touchable';
import { useDistance } from '~/hooks/useDistance';
import type { Listed } from './arrange';

interface Props extends Pick<PressableProps, 'role' | 'disabled' | 'onPress'> {
  place: Listed;
  on: boolean;
  /** At the row's end, and under its address. */
  badge?: ReactNode;
  note?: ReactNode;
}

export function PlaceRow({ place, on, badge, note, role = 'radio', ...rest }: Props) {
  const distance = useDistance();
  const ground = rest.disabled ? 'bg-page' : 'bg-surface';
  return (
    <Touchable
      role={role}
      aria-checked={on}
      className={`mx-4 mb-2 gap-1 rounded-card ${ground} ${on ? 'border-2 border-accent p-[11px]' : 'border border-line p-3'}`}
      {...rest}>
      <View className="flex-row gap-2">
        <View className="flex-1">
          <PlaceLines place={place} dim={rest.disabled === true} />
        </View>
        <View className="max-w-[40%] items-end gap-1">
          <View>{badge}</View>
          {place.metres !== undefined && (
            <Text size="small" weight="semibold">
              {distance(place.metres)}
            </Text>
          )}
        </View>
      </View>
      {note}
    </Touchable>
  );
}
