import { hide as hideSplashScreen } from "expo-splash-screen";
import { Component } from "react";

import CrashScreen from "../../screens/CrashScreen";

/** Replaces a tree that threw while rendering. Retrying mounts it again from the saved state. */
export default class CrashBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    hideSplashScreen();
  }

  render() {
    if (this.state.hasError) return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
    return this.props.children;
  }
}
