import {Component, type PropsWithChildren} from 'react';
import {FailureScreen} from './FailureScreen';

export class ErrorBoundary extends Component<PropsWithChildren> {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    return this.state.hasError ? (
      <FailureScreen
        titleKey="crashTitle"
        onRetry={() => this.setState({hasError: false})}
      />
    ) : (
      this.props.children
    );
  }
}
