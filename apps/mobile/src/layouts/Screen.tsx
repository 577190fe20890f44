import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LiveOrder } from '~/components/LiveOrder';
import type { TabName } from '~/navigation/types';
import { OfflineBanner } from './OfflineBanner';
import { TabBar } from './TabBar';

interface Props {
  header?: ReactNode;
  /** The header is red, so the status bar is drawn light. */
  redHeader?: boolean;
  /** A bar fixed under the body, for the screen's main action. */
  footer?: ReactNode;
  /** Shows the tab bar with this tab lit. */
  tab?: TabName;
  /** Shows the order under way above the tab bar. */
  liveOrder?: boolean;
  /** A grey page behind white groups, in place of white. */
  grey?: boolean;
  children: ReactNode;
}

const FILL = { flex: 1 };

function LightStatusBar() {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}

/** The frame of every screen. Its bars take their own room, so nothing is ever covered. */
export function Screen({ header, redHeader, footer, tab, liveOrder, grey, children }: Props) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      className={`flex-1 ${grey ? 'bg-page' : 'bg-surface'}`}
      style={{ paddingBottom: tab ? 0 : bottom }}>
      {redHeader && <LightStatusBar />}
      <KeyboardAvoidingView behavior="padding" style={FILL}>
        {header}
        <View className="flex-1">{children}</View>
        <OfflineBanner />
        {footer && (
          <View className="gap-2 border-t border-line bg-surface px-4 py-3">{footer}</View>
        )}
      </KeyboardAvoidingView>
      {liveOrder && <LiveOrder />}
      {tab && (
        <View className={footer ? 'bg-surface' : ''}>
          <TabBar active={tab} />
        </View>
      )}
    </View>
  );
}
