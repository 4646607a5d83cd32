import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { isNotFoundError } from "@/api/errors";
import { spacing } from "@/theme/tokens";

import { NotFoundView } from "./NotFoundView";
import { QueryFallback, type QueryState } from "./QueryFallback";

interface QueryViewProps<Data> {
  query: QueryState & { data: Data | undefined };
  children: (data: Data) => ReactNode;
  skeleton?: ReactNode;
  errorTitle?: string;
  notFoundTitle?: string;
  notFoundMessage?: string;
  /** Adds page padding around the states, for use in a Screen that has none. */
  padded?: boolean;
}

/**
 * Renders a query's data, or the state that explains its absence. Cached data outlasts every error
 * except 404, which means that the object was deleted or hidden.
 */
export function QueryView<Data>({
  query,
  children,
  skeleton,
  errorTitle,
  notFoundTitle,
  notFoundMessage,
  padded = false,
}: QueryViewProps<Data>): ReactElement {
  const isNotFound = isNotFoundError(query.error);
  if (query.data !== undefined && !isNotFound) {
    return <>{children(query.data)}</>;
  }
  return (
    <View style={[styles.state, padded && styles.padded]}>
      {isNotFound ? (
        <NotFoundView title={notFoundTitle} message={notFoundMessage} />
      ) : (
        <QueryFallback query={query} skeleton={skeleton} errorTitle={errorTitle} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { gap: spacing.md },
  padded: { padding: spacing.lg },
});
