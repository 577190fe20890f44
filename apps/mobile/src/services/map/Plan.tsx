import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Path } from 'react-native-svg';
import { Text } from '~/components/Text';
import { Touchable } from '~/components/Touchable';
import { useDistance } from '~/hooks/useDistance';
import { useColours } from '~/theme/colours';
import { dragged, onScreen, scaleOf, worldWidth, zoomed, type Camera, type Size } from './camera';
import { MarkFace, useMarkName } from './MarkFace';
import type { Mark, SurfaceProps } from './types';

const CELL = 40;
const SCALE_ROOM = 90;

/** Lines fixed to the ground, so that a drag or a pinch is seen to move it. */
function gridOf({ x, y, zoom }: Camera, { width, height }: Size): string {
  const cell = CELL * 2 ** (zoom % 1);
  const lines = (centre: number, room: number, draw: (at: number) => string) => {
    const first = (room / 2 - centre * worldWidth(zoom)) % cell;
    return Array.from({ length: room / cell + 3 }, (_, i) => draw(first + i * cell)).join('');
  };
  return (
    lines(x, width, (at) => `M${at} 0V${height}`) + lines(y, height, (at) => `M0 ${at}H${width}`)
  );
}

type PinProps = Omit<Mark, 'lat' | 'lng'> & Pick<SurfaceProps, 'onMark'> & { labelAbove: boolean };

type Spot = { x: number; y: number };

/** Whether a label under the pin at `spot` would cover the pin at `other`. */
const covers = (spot: Spot, other: Spot) =>
  Math.abs(other.x - spot.x) < 66 && other.y > spot.y && other.y - spot.y < 72;

/** Its position is its parent's, so a drag redraws none of this. */
const LabelledPin = memo(function LabelledPin({
  id,
  label,
  labelAbove,
  onMark,
  ...face
}: PinProps) {
  const nameOf = useMarkName();
  return (
    <>
      <Touchable
        aria-label={nameOf({ label, count: face.count })}
        onPress={() => onMark(id)}
        className="items-center justify-center">
        <MarkFace {...face} />
      </Touchable>
      {label !== '' && (
        <View
          aria-hidden
          className={`pointer-events-none absolute max-w-full rounded-sm px-1 ${labelAbove ? 'bottom-[42px]' : 'top-[42px]'} ${face.selected ? 'bg-navy' : 'bg-surface'}`}>
          <Text
            size="caption"
            weight="semibold"
            tone={face.selected ? 'white' : 'ink'}
            numberOfLines={2}
            className="text-center"
            maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
        </View>
      )}
    </>
  );
});

/** Places drawn to scale on a plain ground, which needs no tiles and no key. */
export function Plan({ camera, size, marks, position, onMove, onMark }: SurfaceProps) {
  const { t } = useTranslation();
  const colours = useColours();
  const distance = useDistance();
  const gesture = useMemo(() => {
    const drag = Gesture.Pan()
      .runOnJS(true)
      .onChange(({ changeX, changeY }) => onMove((now) => dragged(now, changeX, changeY)));
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => onMove((now) => zoomed(now, Math.log2(scaleChange))));
    return Gesture.Simultaneous(drag, pinch);
  }, [onMove]);
  const spots = marks.map((mark) => onScreen(mark, camera, size));
  const scale = scaleOf(camera, SCALE_ROOM);
  const you = position && onScreen(position, camera, size);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="flex-1 bg-page">
        <View aria-hidden className="absolute inset-0">
          <Svg {...size}>
            <Path d={gridOf(camera, size)} stroke={colours.line} />
            <Path
              d={`M12 ${size.height - 14}v5h${scale.length}v-5`}
              stroke={colours.ink}
              fill="none"
            />
            {you && <Circle cx={you.x} cy={you.y} r={24} fill={colours.yellow} opacity={0.35} />}
          </Svg>
        </View>
        {marks.map(({ id, label, tone, count, selected, ...point }) => {
          const { x, y } = onScreen(point, camera, size);
          const labelAbove = spots.some((other) => covers({ x, y }, other));
          return (
            <View
              key={id}
              pointerEvents="box-none"
              className="absolute -left-14 -top-[22px] w-28 items-center"
              style={{ transform: [{ translateX: x }, { translateY: y }] }}>
              <LabelledPin {...{ id, label, labelAbove, tone, count, selected, onMark }} />
            </View>
          );
        })}
        {you && (
          <View
            accessible
            role="img"
            aria-label={t('places.you')}
            className="pointer-events-none absolute size-4 rounded-full border-[3px] border-ink bg-yellow"
            style={{ left: you.x - 8, top: you.y - 8 }}
          />
        )}
        <Text size="caption" className="pointer-events-none absolute bottom-3 left-4">
          {distance(scale.metres)}
        </Text>
      </View>
    </GestureDetector>
  );
}
