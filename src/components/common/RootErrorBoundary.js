import { Component } from "react";
import ErrorState from "./ErrorState";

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
      <ErrorState
        title="Something went wrong"
        description="Your results and setups are still saved on this device."
        onRetry={this.handleRetry}
      />
    );
  }
}

export default RootErrorBoundary;
