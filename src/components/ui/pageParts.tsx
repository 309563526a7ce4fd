import {
  type ReactElement,
  type ReactNode,
  createContext,
  useCallback,
  useContext,
  useRef,
} from "react";
import { RefreshControl, ScrollView, StyleSheet, View, type ViewProps } from "react-native";
import { SPACE, WIDTH } from "../../theme";
import { ScrollToError } from "./errorInView";
import { Column } from "./layout";
import { stylesFor } from "./themed";
import { usePullToRefresh } from "./usePullToRefresh";

type Width = keyof typeof WIDTH;

/** How wide the content of this page may grow. */
export const ContentWidth = createContext<Width>("page");

/** Keeps content off the screen's sides, and centred at a readable width on a desktop. */
export function useGutters(width?: Width): ViewProps["style"] {
  const pageWidth = useContext(ContentWidth);
  return [styles.gutters, widths[width ?? pageWidth]];
}

export function Gutters({ width, style, ...rest }: ViewProps & { width?: Width }): ReactElement {
  return <View style={[useGutters(width), style]} {...rest} />;
}

/** How much of a page's bottom edge lies under the home bar or a floating button. */
export const CoveredBottom = createContext(0);

export function useBottomClearance(): number {
  return useContext(CoveredBottom) + SPACE.lg;
}

function measure(view: Pick<View, "measureInWindow">): Promise<{ top: number; bottom: number }> {
  return new Promise(resolve =>
    view.measureInWindow((_x, top, _width, height) => resolve({ top, bottom: top + height }))
  );
}

async function bringIntoView(view: View, scroller: ScrollView, content: View): Promise<void> {
  const frame = scroller.getNativeScrollRef();
  if (!frame) return;
  const [wanted, shown, all] = await Promise.all([measure(view), measure(frame), measure(content)]);
  if (wanted.top >= shown.top && wanted.bottom <= shown.bottom) return;
  scroller.scrollTo({ y: wanted.top - all.top, animated: false });
}

interface ScrollBodyProps {
  children: ReactNode;
  /** Turns on pull to refresh. */
  onRefresh?: () => unknown;
  gap?: keyof typeof SPACE;
}

/** The scrolling inside of a page or sheet: a padded column of cards or fields. */
export function ScrollBody({ children, onRefresh, gap = "lg" }: ScrollBodyProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const busy = useRef(false);
  // Errors that appear together ask in the order of the form, so the first to ask is the one shown.
  const scrollToError = useCallback((view: View) => {
    if (busy.current || !scroller.current || !content.current) return;
    busy.current = true;
    queueMicrotask(() => (busy.current = false));
    void bringIntoView(view, scroller.current, content.current);
  }, []);
  const pull = usePullToRefresh(() => onRefresh?.());
  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...pull} />}
      contentContainerStyle={{ paddingTop: SPACE.xs, paddingBottom: useBottomClearance() }}
    >
      <ScrollToError value={scrollToError}>
        <Column ref={content} collapsable={false} gap={gap} style={useGutters()}>
          {children}
        </Column>
      </ScrollToError>
    </ScrollView>
  );
}

const widths = stylesFor(Object.keys(WIDTH) as Width[], width => ({ maxWidth: WIDTH[width] }));

const styles = StyleSheet.create({
  gutters: { width: "100%", alignSelf: "center", paddingHorizontal: SPACE.lg },
});
