import { createNavigationContainerRef, StackActions } from '@react-navigation/native';
import { create } from 'zustand';
import type { StackParams, TabName } from './types';

/** Navigation for code outside a screen, and for list rows, which it never re-renders. */
export const navigator = createNavigationContainerRef<StackParams>();

/** False until the first screen is up. */
export const useNavigatorReady = create(() => false);

export const openTab = (screen: TabName) =>
  navigator.dispatch(StackActions.popTo('Tabs', { screen }));

export const goBack = () => (navigator.canGoBack() ? navigator.goBack() : openTab('Home'));

type Target<Name extends keyof StackParams> = undefined extends StackParams[Name]
  ? [name: Name, params?: StackParams[Name]]
  : [name: Name, params: StackParams[Name]];

/** Opens a screen on top of the current one, even one of the same name. */
export const push = <Name extends keyof StackParams>(...[name, params]: Target<Name>) =>
  navigator.dispatch(StackActions.push(name, params));
