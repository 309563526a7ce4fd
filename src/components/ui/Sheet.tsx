import type { ReactElement, ReactNode } from "react";
import { Pressable, StyleSheet, View, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SPACE, WIDTH } from "../../theme";
import { AppText } from "./AppText";
import { IconButton } from "./buttons";
import { isSecondTap } from "./doubleTap";
import { Row } from "./layout";
import { Overlay } from "./Overlay";
import { CoveredBottom, ScrollBody } from "./pageParts";
import { InRowGroup } from "./RowGroup";
import { themedStyles } from "./themed";
import { ToastArea } from "./ToastArea";
import { useKeyboardShown } from "./useKeyboardShown";
import { useOnPageChange } from "./useOnPageChange";

interface SheetContents {
  title: string;
  onClose: () => void;
  /** The children bring their own list: the sheet is tall, and neither scrolls nor pads them. */
  holdsList?: boolean;
  children: ReactNode;
}

function SheetFrame({ title, onClose, holdsList, children }: SheetContents): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const floats = useWindowDimensions().width > WIDTH.page;
  const covered = useKeyboardShown() || floats ? 0 : insets.bottom;
  return (
    <View style={[styles.scrim, { paddingTop: insets.top + SPACE.xl }, floats && styles.centred]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Pressable
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={event => isSecondTap(event) || onClose()}
        />
      </View>
      <ToastArea />
      <View style={[styles.sheet, holdsList && styles.tall, floats && styles.floating]}>
        {!floats && <View style={styles.handle} />}
        <Row style={styles.heading}>
          <AppText kind="pageTitle" role="heading" style={styles.title}>
            {title}
          </AppText>
          <IconButton kind="plain" icon="x" label="Close" onPress={onClose} />
        </Row>
        <CoveredBottom value={covered}>
          <InRowGroup value={false}>
            {holdsList ? children : <ScrollBody>{children}</ScrollBody>}
          </InRowGroup>
        </CoveredBottom>
      </View>
    </View>
  );
}

/** Open while it is rendered. At the bottom of a phone, and in the middle of anything wider. */
export function Sheet(sheet: SheetContents): ReactElement {
  useOnPageChange(sheet.onClose);
  return (
    <Overlay title={sheet.title} onDismiss={sheet.onClose}>
      <SheetFrame {...sheet} />
    </Overlay>
  );
}

const useStyles = themedStyles(palette => ({
  scrim: {
    flex: 1,
    alignItems: "center",
    justifyContent: "flex-end",
    backgroundColor: palette.scrim,
  },
  centred: { justifyContent: "center" },
  sheet: {
    width: "100%",
    flexShrink: 1,
    overflow: "hidden",
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.card,
  },
  tall: { height: 680 },
  floating: { maxWidth: WIDTH.sheet, marginBottom: SPACE.xl, borderRadius: RADIUS.sheet },
  handle: {
    position: "absolute",
    top: SPACE.sm,
    alignSelf: "center",
    width: 36,
    height: 4,
    borderRadius: RADIUS.round,
    backgroundColor: palette.inset,
  },
  heading: { paddingTop: SPACE.md, paddingLeft: SPACE.lg, paddingRight: SPACE.xs },
  title: { flex: 1 },
}));
