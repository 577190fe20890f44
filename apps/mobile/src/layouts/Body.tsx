import { createContext, use, useCallback, useEffect, useRef, type ReactNode } from 'react';
import {
  Keyboard,
  ScrollView,
  TextInput,
  View,
  type HostInstance,
  type ScrollViewProps,
} from 'react-native';

/** Room above a revealed part, which keeps a field's label in sight. */
const HEADROOM = 48;

const RevealContext = createContext((_part: HostInstance | null) => {});

/** A screen's scrolling body, with the usual margins. It keeps the focused field above the keyboard. */
export function Body({
  contentContainerClassName = 'gap-3 p-4',
  children,
  ...rest
}: ScrollViewProps) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const reveal = useCallback((part: HostInstance | null) => {
    if (!content.current) return;
    const scroll = (_: number, y: number) =>
      scroller.current?.scrollTo({ y: Math.max(0, y - HEADROOM) });
    // The measuring fails for a field outside this body, which is then not its concern.
    part?.measureLayout(content.current, scroll, () => {});
  }, []);
  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', () =>
      reveal(TextInput.State.currentlyFocusedInput())
    );
    return () => shown.remove();
  }, [reveal]);
  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
      {...rest}>
      <View ref={content} collapsable={false} className={`grow ${contentContainerClassName}`}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

/** Scrolls its content into view in the `Body` each time `on` becomes a new truthy value. */
export function Reveal({ on, children }: { on: unknown; children: ReactNode }) {
  const reveal = use(RevealContext);
  const part = useRef<View>(null);
  useEffect(() => {
    if (!on) return;
    // Errors that appear in the same render move the part, so it is measured after layout.
    const frame = requestAnimationFrame(() => reveal(part.current));
    return () => cancelAnimationFrame(frame);
  }, [on, reveal]);
  return (
    <View ref={part} collapsable={false} className="gap-3">
      {children}
    </View>
  );
}
