import { Pressable, type PressableProps } from 'react-native';

/** Anything that can be tapped: a button of at least 44 points that dims while pressed. */
export function Touchable({ className = '', ...rest }: PressableProps) {
  return (
    <Pressable
      role="button"
      className={`min-h-11 min-w-11 active:opacity-70 ${className}`}
      {...rest}
    />
  );
}
