import type { ReactElement } from "react";
import { View } from "react-native";
import { ROLE_NAMES } from "../../../domain/roles";
import { useUserList } from "../../hooks/useAdmin";
import { AppText } from "../ui/AppText";
import { ActionButton } from "../ui/buttons";
import { NotLoaded } from "../ui/Loaded";
import { DetailRow } from "../ui/rows";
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
            <DetailRow key={id} label={ROLE_NAMES[role]}>
              {displayName}
            </DetailRow>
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
