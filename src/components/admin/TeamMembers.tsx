import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ROLE_NAMES } from "../../../domain/roles";
import { useUserList } from "../../hooks/useAdmin";
import { SPACE } from "../../theme";
import { AppText } from "../ui/AppText";
import { ActionButton } from "../ui/buttons";
import { Row } from "../ui/layout";
import { NotLoaded } from "../ui/Loaded";
import { RowGroup } from "../ui/RowGroup";
import { SectionHeading } from "../ui/SectionHeading";

/** A team's active people. */
export function TeamMembers({ teamId }: { teamId: string }): ReactElement {
  const query = useUserList({ teamId, active: true });
  const { data: members, hasNextPage } = query;
  return (
    <View>
      <SectionHeading title="Members" count={hasNextPage ? undefined : members?.length} />
      {!members && <NotLoaded query={query} />}
      {members?.length === 0 && (
        <AppText kind="small" tone="quiet">
          Nobody yet. Put people in it under Users.
        </AppText>
      )}
      {!!members?.length && (
        <RowGroup>
          {members.map(({ id, displayName, role }) => (
            <Row key={id} wrap style={styles.member}>
              <AppText kind="strong">{displayName}</AppText>
              <AppText kind="small" tone="quiet">
                {ROLE_NAMES[role]}
              </AppText>
            </Row>
          ))}
        </RowGroup>
      )}
      {hasNextPage && (
        <ActionButton
          kind="plain"
          label="Show more"
          busy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  member: {
    justifyContent: "space-between",
    rowGap: 0,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
});
