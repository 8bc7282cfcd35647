import Unplug from 'lucide-react-native/icons/unplug';
import { Component, type ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';

type Props = { onError: () => void; children: ReactNode };

/** Recovering mounts `children` again, which starts the navigation from Home. */
export class ErrorBoundary extends Component<Props, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch() {
    this.props.onError();
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon={Unplug}
          title="Something went wrong"
          message="Your answers so far are kept, and a running exam is paused."
          action={{ label: 'Back to Home', onPress: () => this.setState({ hasError: false }) }}
        />
      </Screen>
    );
  }
}
