import { CommonActions, createNavigationContainerRef } from '@react-navigation/native';
import type { OpenScreens } from '../store/bank-step';
import { dismissRide } from '../store/ride';
import type { Routes } from './routes';

export const navigationRef = createNavigationContainerRef<Routes>();

let nextStep: (() => void) | null = null;

/** Dismisses a finished ride and opens a screen above the tabs, which exists only once the ride is gone. */
export function leaveRideFor<Name extends keyof Routes>(name: Name, params?: Routes[Name]): void {
  nextStep = () => navigationRef.dispatch(CommonActions.navigate(name, params));
  dismissRide();
}

/** The stack of screens, in a form that can be saved. */
export function openScreens(): OpenScreens {
  return (navigationRef.getRootState()?.routes ?? []).map(({ name, params, state }) => {
    const tab = state?.routes[state.index ?? 0];
    return { name, params: tab ? { screen: tab.name } : params };
  });
}

/** Opens these screens again at the next change of stage, if that stage has them. */
export function returnToScreens(routes: OpenScreens): void {
  nextStep = () => {
    const routeNames = navigationRef.getRootState()?.routeNames ?? [];
    if (routes.every(({ name }) => routeNames.includes(name))) navigationRef.resetRoot({ routes });
  };
}

/** The navigator calls this when the stage has changed. */
export function takeNextStep(): void {
  nextStep?.();
  nextStep = null;
}
