import { useIsFocused } from "expo-router";
import { type ReactElement, type ReactNode, memo, useContext } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SPACE, TALL_TARGET } from "../../theme";
import { AfterFirstFrame } from "../ui/AfterFirstFrame";
import { CoveredBottom, Gutters, ScrollBody } from "../ui/pageParts";
import { themedStyles } from "../ui/themed";
import { ToastArea } from "../ui/ToastArea";
import { useKeyboardShown } from "../ui/useKeyboardShown";
import { useInPane } from "./ListBesideDetail";
import { type HeadingProps, PageHeading, useLeavePage } from "./PageHeading";

interface PageProps extends HeadingProps {
  /** Fills the page and does not scroll: give it a `ScrollBody` or a `PagedList`. */
  children: ReactNode;
  /** Pinned under the body, above the keyboard. */
  footer?: ReactNode;
  /** The main action of a list, which floats over its lower right corner. */
  floating?: ReactNode;
}

interface PushedPageProps extends PageProps {
  onBack?: () => void;
}

/** A component of its own, so that a page is not drawn again when it is covered. */
export const PageToasts = memo(function PageToasts(): ReactElement | false {
  const inPane = useInPane();
  return useIsFocused() && !inPane && <ToastArea />;
});

/** With no `onBack`, the frame of a tab: its title, and the avatar that opens Profile. */
export function TabPage({ children, footer, floating, ...heading }: PushedPageProps): ReactElement {
  const styles = useStyles();
  const homeBar = useContext(CoveredBottom);
  const paddingBottom = useKeyboardShown() ? 0 : homeBar;
  return (
    <View style={[styles.page, { paddingBottom }]}>
      <PageHeading {...heading} />
      <View style={styles.body}>
        <CoveredBottom value={floating ? TALL_TARGET + SPACE.md : 0}>{children}</CoveredBottom>
        {!!floating && <View style={styles.floating}>{floating}</View>}
      </View>
      <PageToasts />
      {!!footer && <Gutters style={styles.footer}>{footer}</Gutters>}
    </View>
  );
}

export function PushedPage({ onBack, children, ...page }: PushedPageProps): ReactElement {
  const leave = useLeavePage();
  const around = useContext(CoveredBottom);
  const { bottom } = useSafeAreaInsets();
  return (
    <CoveredBottom value={useInPane() ? around : bottom}>
      <TabPage onBack={onBack ?? leave} {...page}>
        <AfterFirstFrame>{children}</AfterFirstFrame>
      </TabPage>
    </CoveredBottom>
  );
}

/** A pushed page whose children scroll, and stay usable with the keyboard open. */
export function FormPage({ children, ...page }: PushedPageProps): ReactElement {
  return (
    <PushedPage {...page}>
      <ScrollBody>{children}</ScrollBody>
    </PushedPage>
  );
}

const useStyles = themedStyles(palette => ({
  page: { flex: 1, backgroundColor: palette.canvas },
  body: { flex: 1 },
  floating: {
    position: "absolute",
    right: SPACE.lg,
    bottom: SPACE.md,
    maxWidth: "90%",
    borderRadius: RADIUS.inner,
    backgroundColor: palette.action,
    boxShadow: palette.floatShadow,
  },
  footer: {
    gap: SPACE.sm,
    paddingVertical: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: palette.line,
  },
}));
