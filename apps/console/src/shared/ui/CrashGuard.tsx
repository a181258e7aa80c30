import { Component, type PropsWithChildren } from 'react';
import { IoFlashOffOutline } from 'react-icons/io5';
import { Button } from './Button';
import { Empty } from './Empty';

/** Stands in for the blank page that React leaves when something throws. */
export class CrashGuard extends Component<PropsWithChildren> {
  override state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  override render() {
    const retry = <Button onClick={() => this.setState({ crashed: false })}>Try again</Button>;
    return this.state.crashed ? (
      <Empty icon={IoFlashOffOutline} tone="yellow" title="Something went wrong" action={retry}>
        The console couldn’t draw this page.
      </Empty>
    ) : (
      this.props.children
    );
  }
}
