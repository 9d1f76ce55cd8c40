import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { Button } from '../../../design-system/components/Button';
import { FullMessage } from './FullMessage';

interface Props {
  onLeave: () => void;
  children: ReactNode;
}

/** Turns a screen that throws into a message and a way on. */
export class CrashGuard extends Component<Props, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <FullMessage
        glyph={TriangleAlert}
        title="This screen hit a problem"
        message="Everything that you saved is safe."
      >
        <Button label="Retry" onPress={() => this.setState({ crashed: false })} />
        <Button label="Go back" variant="outline" onPress={this.props.onLeave} />
      </FullMessage>
    );
  }
}
