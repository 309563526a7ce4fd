import { type ReactElement, type ReactNode, createContext, useContext } from "react";
import { RefreshControl, ScrollView, StyleSheet, View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACE, WIDTH } from "../../theme";
import { Column } from "./layout";
import { usePullToRefresh } from "./usePullToRefresh";

/** Keeps content off the screen's sides, and centred at a readable width on a desktop. */
export function Gutters({
  width = "page",
  style,
  ...rest
}: ViewProps & { width?: keyof typeof WIDTH }): ReactElement {
  const { left, right } = useSafeAreaInsets();
  const paddingHorizontal = SPACE.lg + Math.max(left, right);
  return (
    <View
      style={[styles.gutters, { maxWidth: WIDTH[width], paddingHorizontal }, style]}
      {...rest}
    />
  );
}

/** How much of a page's bottom edge lies under the tab bar or the home bar. */
export const CoveredBottom = createContext(0);

export function useBottomClearance(): number {
  return useContext(CoveredBottom) + SPACE.lg;
}

interface ScrollBodyProps {
  children: ReactNode;
  /** Turns on pull to refresh. */
  onRefresh?: () => unknown;
}

/** The scrolling inside of a page or sheet: a padded column of cards or fields. */
export function ScrollBody({ children, onRefresh }: ScrollBodyProps): ReactElement {
  const pull = usePullToRefresh(() => onRefresh?.());
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...pull} />}
      contentContainerStyle={{ paddingTop: SPACE.sm, paddingBottom: useBottomClearance() }}
    >
      <Gutters>
        <Column gap="lg">{children}</Column>
      </Gutters>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ gutters: { width: "100%", alignSelf: "center" } });
