import { Component } from "react";
import { Failure } from "../components/molecules/Failure";

/** Keeps a fault in one screen from taking the Register down with it. */
export class ScreenBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    const { error } = this.state;
    return error ? <Failure error={error} onRetry={() => this.setState({ error: null })} /> : this.props.children;
  }
}
