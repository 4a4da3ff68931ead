import { Component } from "react";
import EmptyState from "./EmptyState";

class RootErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  handleRetry = () => this.setState({ hasError: false });

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        description="Your results and setups are still saved on this device."
        action={{ label: "Retry", icon: "refresh", onPress: this.handleRetry }}
      />
    );
  }
}

export default RootErrorBoundary;
