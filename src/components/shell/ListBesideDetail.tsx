import { router, useLocalSearchParams } from "expo-router";
import { type ReactElement, type ReactNode, createContext, useCallback, useContext } from "react";
import { View } from "react-native";
import { DESK } from "../../theme";
import { ContentWidth } from "../ui/pageParts";
import { PageRoom, useIsDesk, usePageRoom } from "../ui/room";
import { themedStyles } from "../ui/themed";
import { useTextScale } from "../ui/typeface";
import { usePaneFocus } from "./usePaneFocus";

/** Closes the detail that a page is drawn in. A page with a screen of its own has none. */
export const ClosePane = createContext<(() => void) | null>(null);

export function useInPane(): boolean {
  return useContext(ClosePane) !== null;
}

export interface Chosen {
  id: string | undefined;
  /** Shows a record beside the list. A phone has no room for that, and pushes its page instead. */
  choose: ((id: string) => void) | undefined;
  close: () => void;
}

/** The record beside a list. It is kept in the address, as `?task=…` for the name `task`. */
export function useChosen(name: string): Chosen {
  const id = useLocalSearchParams<Record<string, string>>()[name]?.toLowerCase();
  const choose = useCallback((next?: string) => router.setParams({ [name]: next }), [name]);
  const close = useCallback(() => choose(undefined), [choose]);
  return { id, choose: useIsDesk() ? choose : undefined, close };
}

interface ListBesideDetailProps {
  chosen: Chosen;
  /** A pushed page, whose back button then closes it. */
  renderDetail: (id: string) => ReactNode;
  /** The list's page. */
  children: ReactNode;
}

function Detail({ onClose, children }: { onClose: () => void; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const width = DESK.detail * useTextScale();
  const beside = useIsDesk();
  return (
    <View
      ref={usePaneFocus(onClose)}
      role="region"
      aria-label="Details"
      tabIndex={-1}
      style={[styles.pane, beside ? [styles.beside, { width }] : styles.fill]}
    >
      <ClosePane value={onClose}>
        <PageRoom value={DESK.detail}>{children}</PageRoom>
      </ClosePane>
    </View>
  );
}

/** An address from a desk still shows its record on a phone, in place of the list. */
export function ListBesideDetail({
  chosen: { id, close },
  renderDetail,
  children,
}: ListBesideDetailProps): ReactElement {
  const styles = useStyles();
  const isDesk = useIsDesk();
  const room = usePageRoom();
  return (
    <View style={styles.panes}>
      <View style={[styles.fill, !!id && !isDesk && styles.hidden]}>
        <ContentWidth value={isDesk ? "wide" : "page"}>
          <PageRoom value={id && isDesk ? room - DESK.detail : room}>{children}</PageRoom>
        </ContentWidth>
      </View>
      {!!id && (
        <Detail key={id} onClose={close}>
          {renderDetail(id)}
        </Detail>
      )}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  panes: { flex: 1, flexDirection: "row" },
  fill: { flex: 1, minWidth: 0 },
  hidden: { display: "none" },
  pane: { outlineWidth: 0, outlineStyle: "solid" },
  beside: { borderLeftWidth: 1, borderLeftColor: palette.line },
}));
