import {
  Children,
  Fragment,
  type ReactElement,
  type ReactNode,
  createContext,
  isValidElement,
  memo,
} from "react";
import { View, type ViewProps } from "react-native";
import { RADIUS, SPACE } from "../../theme";
import { useSurfaces } from "./layout";
import { themedStyles } from "./themed";

/** Rows that fill a card from edge to edge bring their own padding. */
export const InRowGroup = createContext(false);

export const ROW_IN_CARD = {
  flexDirection: "row",
  alignItems: "center",
  gap: SPACE.md,
  paddingHorizontal: SPACE.lg,
  paddingVertical: SPACE.sm,
} as const;

const RowRule = memo(function RowRule(): ReactElement {
  return <View style={useStyles().rule} />;
});

/** One card that holds a few rows. Every child gets a rule, so leave out those that draw nothing. */
export function RowGroup({ children, style, ...rest }: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[useSurfaces().card, styles.clipped, style]} {...rest}>
      <InRowGroup value>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <RowRule />}
            {row}
          </Fragment>
        ))}
      </InRowGroup>
    </View>
  );
}

interface RowGroupSliceProps {
  first: boolean;
  last: boolean;
  children: ReactNode;
}

/** One row's share of such a card, for a long list that mounts only some of its rows. */
export function RowGroupSlice({ first, last, children }: RowGroupSliceProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.slice, styles.clipped, first && styles.first, last && styles.last]}>
      {!first && <RowRule />}
      <InRowGroup value>{children}</InRowGroup>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  clipped: { overflow: "hidden" },
  rule: { height: 1, marginLeft: SPACE.lg, backgroundColor: palette.line },
  slice: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: palette.cardEdge,
    backgroundColor: palette.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
