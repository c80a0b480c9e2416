import { Component } from 'react';

import CrashScreen from './components/CrashScreen';

/** Catches rendering errors in `children`. The stores live above it, so no data is affected. */
export default class AppErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onReturn={() => this.setState({ hasError: false })} />;
  }
}
