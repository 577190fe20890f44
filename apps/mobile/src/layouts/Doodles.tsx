import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, G, Path, Pattern, Rect } from 'react-native-svg';
import { useColours } from '~/theme/colours';

/** Each toy is drawn in a 32-point box, then placed. */
const TOYS = [
  // Bear
  [
    'M6 18a10 9 0 1 0 20 0a10 9 0 1 0-20 0M8 12a4 4 0 1 1 6-3M24 12a4 4 0 1 0-6-3M12 16v1M20 16v1M14 21q2 2 4 0',
    'translate(8 8) rotate(-12)',
  ],
  // Balloon
  ['M16 20c-9-3-10-18 0-18s9 15 0 18l-2 3h4l-2-3M16 23q-4 5 0 9', 'translate(68 0) rotate(14)'],
  // Boat
  ['M3 22h26l-5 7H8zM16 22V3l10 15H16M13 9l-7 9h7', 'translate(112 18) rotate(-8)'],
  // Stacking rings
  [
    'M7 23h18a3 3 0 0 1 0 6H7a3 3 0 0 1 0-6M10 17h12a3 3 0 0 1 0 6H10a3 3 0 0 1 0-6M13 11h6a3 3 0 0 1 0 6h-6a3 3 0 0 1 0-6M13 7a3 3 0 1 0 6 0a3 3 0 1 0-6 0',
    'translate(40 48) rotate(10)',
  ],
  // Star
  ['M12 3l3 6 6 1-4.5 4.5 1 6.5-5.5-3-5.5 3 1-6.5L3 10l6-1z', 'translate(88 58) rotate(-10)'],
  // Car
  [
    'M6 23H2v-6l6-2 4-7h9l4 7 5 2v6h-4M12 23h8M8 15h17M16 8v7M6 23a3 3 0 1 0 6 0a3 3 0 1 0-6 0M20 23a3 3 0 1 0 6 0a3 3 0 1 0-6 0',
    'translate(2 96) rotate(-10)',
  ],
  // Ball
  ['M4 15a11 11 0 1 0 22 0a11 11 0 1 0-22 0M8 7q9 6 5 19M15 4q9 6 8 18', 'translate(66 98)'],
  // Brick
  ['M3 13h24v12H3zM7 13V9h6v4M17 13V9h6v4', 'translate(122 80) rotate(18)'],
] as const;

/** The tone-on-tone pattern of toys that fills a red or navy block. */
export function Doodles() {
  const id = `toys${useId().replace(/\W/g, '')}`;
  const { white } = useColours();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={id} width={156} height={132} patternUnits="userSpaceOnUse">
            <G
              fill="none"
              stroke={white}
              strokeOpacity={0.11}
              strokeWidth={1.8}
              strokeLinecap="round"
              strokeLinejoin="round">
              {TOYS.map(([d, transform]) => (
                <Path key={d} d={d} transform={transform} />
              ))}
            </G>
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
