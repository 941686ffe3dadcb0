import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { FaultScreen } from '../components/layout/FaultScreen';
import { ActionButton } from '../components/ui/ActionButton';

interface CrashState {
  hasCrashed: boolean;
}

/** Catches a screen that throws. React offers this only to a class. */
export class CrashBoundary extends Component<PropsWithChildren, CrashState> {
  state: CrashState = { hasCrashed: false };

  static getDerivedStateFromError(): CrashState {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) {
      return this.props.children;
    }
    return (
      <FaultScreen
        title="Something went wrong"
        message="Everything that you saved is still in your book."
      >
        <ActionButton
          label="Back to the start"
          onPress={() => this.setState({ hasCrashed: false })}
        />
      </FaultScreen>
    );
  }
}
