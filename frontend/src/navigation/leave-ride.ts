import { CommonActions, createNavigationContainerRef } from '@react-navigation/native';
import { dismissRide } from '../store/ride';
import type { Routes } from './routes';

export const navigationRef = createNavigationContainerRef<Routes>();

let nextStep: CommonActions.Action | null = null;

/** Dismisses a finished ride and opens a screen above the tabs, which exists only once the ride is gone. */
export function leaveRideFor<Name extends keyof Routes>(name: Name, params?: Routes[Name]): void {
  nextStep = CommonActions.navigate(name, params);
  dismissRide();
}

/** The navigator calls this when the tabs are back. */
export function takeNextStep(): void {
  if (nextStep) navigationRef.dispatch(nextStep);
  nextStep = null;
}
