import type { ReactElement, ReactNode } from "react";
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  View,
  useWindowDimensions,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SPACE, WIDTH } from "../../theme";
import { AppText } from "./AppText";
import { IconButton } from "./buttons";
import { isSecondTap } from "./doubleTap";
import { Row } from "./layout";
import { CoveredBottom, ScrollBody } from "./pageParts";
import { themedStyles } from "./themed";
import { useOnPageChange } from "./useOnPageChange";

interface SheetProps {
  title: string;
  onClose: () => void;
  /** The children bring their own list: the sheet is tall, and neither scrolls nor pads them. */
  holdsList?: boolean;
  children: ReactNode;
}

/** Open while it is rendered. At the bottom of a phone, and in the middle of anything wider. */
export function Sheet({ title, onClose, holdsList, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const floats = useWindowDimensions().width > WIDTH.page;
  useOnPageChange(onClose);
  return (
    <Modal
      transparent
      animationType={Platform.OS === "web" ? "none" : "fade"}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + SPACE.xl }, floats && styles.centred]}
      >
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Pressable
            tabIndex={-1}
            style={StyleSheet.absoluteFill}
            onPress={event => isSecondTap(event) || onClose()}
          />
        </View>
        <View style={[styles.sheet, holdsList && styles.tall, floats && styles.floating]}>
          <Row style={styles.heading}>
            <AppText kind="figure" role="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton kind="plain" icon="x" label="Close" onPress={onClose} />
          </Row>
          <CoveredBottom value={insets.bottom}>
            {holdsList ? children : <ScrollBody>{children}</ScrollBody>}
          </CoveredBottom>
        </View>
      </KeyboardAvoidingView>
    </Modal>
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
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: palette.card,
  },
  tall: { height: 680 },
  floating: { maxWidth: WIDTH.sheet, marginBottom: SPACE.xl, borderRadius: RADIUS.card },
  heading: { padding: SPACE.sm, paddingLeft: SPACE.lg },
  title: { flex: 1 },
}));
