import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { ActionButton } from './ActionButton';
import { Message } from './Message';
import { Page } from './Page';

interface Props {
  /** For a fault that a saved view would bring back at once. */
  onResetView(): void;
}

/** Shows a way back when a screen fails to render. It reports to nobody. */
export class RecoveryBoundary extends Component<PropsWithChildren<Props>> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    if (!this.state.failed) {
      return this.props.children;
    }
    const restart = (): void => this.setState({ failed: false });
    return (
      <Page>
        <Message
          title="Something went wrong"
          text="Nightlanes could not show this screen. Your nights are safe."
        >
          <ActionButton primary label="Try again" onPress={restart} />
          <ActionButton
            label="Reset filters"
            onPress={() => {
              this.props.onResetView();
              restart();
            }}
          />
        </Message>
      </Page>
    );
  }
}
