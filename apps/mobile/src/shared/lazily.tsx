import { useEffect, useState, type ComponentType } from 'react';
import { View } from 'react-native';
import { NoAnswer } from '@floodlit/client/http';
import { logger } from '@floodlit/client/log';
import { Card, ErrorState } from './ui';

const loaders: (() => Promise<{ failed?: boolean }>)[] = [];

/** Fetches every lazy component, so that each opens at once, signal or not. Tells whether all arrived. */
export async function preloadLazyParts() {
  const outcomes = await Promise.all(loaders.map((load) => load()));
  return outcomes.every(({ failed }) => !failed);
}

export interface LazyOptions {
  /** Its screen works without it, so a failed download shows no error. */
  isOptional?: boolean;
}

/**
 * Keeps a component out of the web build's first download. Unlike React.lazy, it draws without a
 * blank frame once preloaded, and a failed download can be tried again.
 */
export function lazily<Props extends object>(
  download: () => Promise<ComponentType<Props>>,
  { isOptional }: LazyOptions = {},
) {
  let outcome: { Loaded?: ComponentType<Props>; failed?: boolean } = {};

  const load = async () => {
    try {
      outcome = { Loaded: await download() };
      return outcome;
    } catch (error) {
      logger.warn('Downloading part of the app', error);
      return { failed: true };
    }
  };
  loaders.push(load);

  return function Lazy(props: Props) {
    const [{ Loaded = outcome.Loaded, failed }, setOutcome] = useState(outcome);
    useEffect(() => {
      if (!Loaded) void load().then(setOutcome);
    }, [Loaded]);

    if (Loaded) return <Loaded {...props} />;
    if (!failed || isOptional) return null;
    return (
      <View className="my-auto p-4">
        <Card>
          <ErrorState error={new NoAnswer()} onRetry={() => load().then(setOutcome)} />
        </Card>
      </View>
    );
  };
}
