import {
  createNavigationContainerRef,
  StackActions,
} from '@react-navigation/native';

import type { MainParamList, TabParamList } from './routes';

export const navigationRef = createNavigationContainerRef<MainParamList>();

/** Closes every screen above the tabs and selects `tabName`. */
export function showTab(tabName: keyof TabParamList): void {
  navigationRef.dispatch(StackActions.popTo('Tabs', { screen: tabName }));
}
