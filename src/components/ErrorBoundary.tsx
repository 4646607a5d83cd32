import { Component, type ErrorInfo, type ReactNode } from "react";
import { Translation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, spacing } from "@/theme/tokens";

import { EmptyView } from "./EmptyView";

interface ErrorBoundaryProps {
  onError: (error: Error, info: ErrorInfo) => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** The fallback needs no provider, so the boundary can be the outermost component. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: Error, info: ErrorInfo): void {
    this.props.onError(error, info);
  }

  override render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <View style={styles.screen}>
        <Translation>
          {(t) => (
            <EmptyView
              tone="danger"
              icon="alert-circle-outline"
              title={t("common.crashTitle")}
              message={t("common.crashMessage")}
              action={{
                label: t("common.retry"),
                variant: "filled",
                onPress: () => this.setState({ hasError: false }),
              }}
            />
          )}
        </Translation>
      </View>
    );
  }
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    justifyContent: "center",
    padding: spacing.lg,
    backgroundColor: colors.background,
  },
});
