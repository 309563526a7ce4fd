import { type ReactElement, type ReactNode, useContext, useRef, useState } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACE } from "../../theme";
import { AfterFirstFrame } from "../ui/AfterFirstFrame";
import { Column } from "../ui/layout";
import { CoveredBottom, Gutters, ScrollBody } from "../ui/pageParts";
import { themedStyles } from "../ui/themed";
import { type HeadingProps, PageHeading, goBack } from "./PageHeading";

interface PageProps extends HeadingProps {
  /** Fills the page and does not scroll: give it a `ScrollBody` or a `PagedList`. */
  children: ReactNode;
  /** Pinned under the body, above the keyboard. */
  footer?: ReactNode;
}

interface PushedPageProps extends PageProps {
  onBack?: () => void;
}

function AboveKeyboard({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const frame = useRef<View>(null);
  // The offline banner moves the page down, which KeyboardAvoidingView has to be told.
  const [top, setTop] = useState(0);
  return (
    <View
      ref={frame}
      style={styles.page}
      onLayout={() => frame.current?.measureInWindow((_x, y) => setTop(y))}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.body}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

/** With no `onBack`, the frame of a tab: its title, and the avatar that opens Profile. */
export function TabPage({ children, footer, ...heading }: PushedPageProps): ReactElement {
  const styles = useStyles();
  const covered = useContext(CoveredBottom);
  return (
    <AboveKeyboard>
      <Gutters style={{ paddingTop: useSafeAreaInsets().top }}>
        <PageHeading {...heading} />
      </Gutters>
      <View style={styles.body}>
        <CoveredBottom value={footer ? 0 : covered}>{children}</CoveredBottom>
      </View>
      {!!footer && (
        <View style={[styles.footer, { paddingBottom: covered + SPACE.md }]}>
          <Gutters>
            <Column gap="sm">{footer}</Column>
          </Gutters>
        </View>
      )}
    </AboveKeyboard>
  );
}

export function PushedPage({ onBack = goBack, children, ...page }: PushedPageProps): ReactElement {
  return (
    <CoveredBottom value={useSafeAreaInsets().bottom}>
      <TabPage onBack={onBack} {...page}>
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
  footer: { paddingTop: SPACE.md, borderTopWidth: 1, borderTopColor: palette.line },
}));
