import { type ComponentType, type ReactElement, useEffect } from 'react';
import { create } from 'zustand';

import { ErrorState, LoadingState } from '../components/ui';
import { useTask } from '../hooks/useTask';
import type { ScreenProps } from '../routes';
import type * as deferredScreens from './deferredScreens';

// The screens outside the tabs, with zod and react-hook-form, load after the board has appeared.

type DeferredScreens = typeof deferredScreens;
export type DeferredName = keyof DeferredScreens;

const useDeferredScreens = create<Partial<DeferredScreens>>(() => ({}));

export async function loadDeferredScreens(): Promise<void> {
  useDeferredScreens.setState(await import('./deferredScreens'));
}

/** Renders the screen of `route.name`. Unlike `React.lazy`, it does not suspend once loaded. */
export function DeferredScreen(props: ScreenProps<DeferredName>): ReactElement {
  const Component = useDeferredScreens((screens) => screens[props.route.name]) as
    ComponentType<ScreenProps<DeferredName>> | undefined;
  const { run, error } = useTask();

  useEffect(() => {
    if (!Component) void run(loadDeferredScreens);
  }, [Component, run]);

  if (Component) return <Component {...props} />;
  return error ? <ErrorState onRetry={() => run(loadDeferredScreens)} /> : <LoadingState />;
}
