import { noop } from "es-toolkit/function/noop";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACE } from "../../../theme";
import { AppText } from "../../ui/AppText";
import { Column } from "../../ui/layout";
import { PagedList } from "../../ui/PagedList";

export interface ImportLine {
  id: string;
  section: string;
  title: string;
  detail: string;
  password?: string | null;
}

/** Up to 2,000 lines that are all at hand, of which only those in view are mounted. */
export function ImportList({
  lines,
  children,
}: {
  lines: ImportLine[];
  children: ReactNode;
}): ReactElement {
  const atHand = {
    data: lines,
    error: null,
    fetchStatus: "idle",
    dataUpdatedAt: 0,
    refetch: noop,
  } as const;
  return (
    <PagedList
      inCard
      query={{ ...atHand, isFetchingNextPage: false, fetchNextPage: noop }}
      sectionOf={line => line.section}
      header={children}
      empty={<></>}
      renderItem={({ title, detail, password }) => (
        <Column gap="hair" style={styles.line}>
          <AppText kind="strong">{title}</AppText>
          <AppText kind="small" tone="quiet" selectable>
            {detail}
          </AppText>
          {!!password && (
            <AppText kind="figure" selectable>
              {password}
            </AppText>
          )}
        </Column>
      )}
    />
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
