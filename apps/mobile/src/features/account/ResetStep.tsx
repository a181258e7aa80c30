import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Header, Screen } from '@/shared/frame';
import { Callout, Text } from '@/shared/ui';
import { LeagueMark } from './LeagueMark';

const STEPS = [1, 2] as const;

interface Props {
  /** An e-mailed link needs no steps. */
  step?: (typeof STEPS)[number];
  title: string;
  lead: string;
  failure: string | undefined;
  action: ReactNode;
  children: ReactNode;
}

export function ResetStep({ step, title, lead, failure, action, children }: Props) {
  const back = useNavigation().canGoBack();
  return (
    <Screen
      header={
        <Header
          compact
          back={back}
          title="Set a password"
          subtitle={step && `Step ${step} of ${STEPS.length}`}
        />
      }
      footer={
        <>
          {failure ? <Callout message={failure} /> : null}
          {action}
        </>
      }
    >
      {step && (
        <View className="flex-row gap-1">
          {STEPS.map((each) => (
            <View
              key={each}
              className={clsx('h-1 flex-1 rounded-full', each <= step ? 'bg-lime' : 'bg-raised')}
            />
          ))}
        </View>
      )}
      <LeagueMark />
      <View className="gap-2 py-3">
        <Text role="heading" aria-level={2} variant="title">
          {title}
        </Text>
        <Text tone="secondary">{lead}</Text>
      </View>
      {children}
    </Screen>
  );
}
