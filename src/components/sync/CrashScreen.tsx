import type { ErrorBoundaryProps } from "expo-router";
import { Component, type ReactElement, type ReactNode, useEffect } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { startOverAt } from "../../hooks/useSignInRouting";
import { reportCrash } from "../../lib/crashReports";
import { SPACE } from "../../theme";
import { ActionButton } from "../ui/buttons";
import { BlankState } from "../ui/states";

interface CrashScreenProps extends ErrorBoundaryProps {
  /** Absent when the navigator itself has crashed. */
  onLeave?: () => void;
}

export function CrashScreen({ error, retry, onLeave }: CrashScreenProps): ReactElement {
  useEffect(() => reportCrash(error), [error]);
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <BlankState
        icon="alert-octagon"
        tone="danger"
        title="This screen stopped working"
        message="Your edits and drafts are safe on this device."
      >
        <ActionButton icon="refresh-cw" label="Try again" onPress={() => void retry()} />
        {onLeave && <ActionButton kind="secondary" label="Back to Dashboard" onPress={onLeave} />}
      </BlankState>
    </ScrollView>
  );
}

/** Keeps a crash to the one screen, so that syncing and navigation carry on. */
export class CrashGuard extends Component<{ children: ReactNode }, { error?: Error }> {
  override state: { error?: Error } = {};

  static getDerivedStateFromError(error: Error): { error: Error } {
    return { error };
  }

  private readonly retry = async (): Promise<void> => this.setState({ error: undefined });

  private readonly leave = (): void => startOverAt("/");

  override render(): ReactNode {
    const { error } = this.state;
    if (!error) return this.props.children;
    return <CrashScreen error={error} retry={this.retry} onLeave={this.leave} />;
  }
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: "center", padding: SPACE.xl },
});
