import { Text as PlainText, type TextProps } from 'react-native';

const SIZES = {
  caption: 'text-xs',
  small: 'text-sm',
  body: 'text-base',
  title: 'text-lg leading-6',
  large: 'text-2xl',
};

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  accent: 'text-accent',
  white: 'text-white',
  navy: 'text-navy',
  yellow: 'text-yellow',
  coral: 'text-coral',
  good: 'text-good',
  caution: 'text-caution',
};

const WEIGHTS = { regular: 'font-normal', semibold: 'font-semibold', bold: 'font-bold' };

export type Tone = keyof typeof TONES;

export interface Props extends TextProps {
  size?: keyof typeof SIZES;
  tone?: Tone;
  weight?: keyof typeof WEIGHTS;
}

/** Size, colour and weight are props, since two classes for one property have no reliable order. */
export function Text({
  size = 'body',
  tone = 'ink',
  weight = 'regular',
  className = '',
  ...rest
}: Props) {
  return (
    <PlainText
      className={`${SIZES[size]} ${TONES[tone]} ${WEIGHTS[weight]} ${className}`}
      {...rest}
    />
  );
}

export const Heading = (props: Props) => (
  <Text role="heading" size="title" weight="bold" {...props} />
);
