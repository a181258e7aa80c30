import { logger } from '@floodlit/client/log';
import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { CopyReportButton } from '../diagnostics';
import { Button, EmptyState } from '../ui';

/** Offers a fresh start when a screen throws, where React would leave a blank page. */
export class CrashGuard extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  override componentDidCatch(error: unknown) {
    logger.error('A screen crashed', error);
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <View className="flex-1 justify-center">
        <EmptyState
          icon="flash-off-outline"
          tone="yellow"
          title="Something went wrong"
          message="Floodlit couldn't draw this screen. If it happens again, send the league admin a report."
          action={
            <View className="w-72 gap-2">
              <Button label="Try again" onPress={() => this.setState({ crashed: false })} />
              <CopyReportButton />
            </View>
          }
        />
      </View>
    );
  }
}
