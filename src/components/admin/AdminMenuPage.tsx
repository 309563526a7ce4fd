import { router } from "expo-router";
import { Fragment, type ReactElement } from "react";
import { FormPage } from "../shell/pages";
import { RaisedCard, Rule } from "../ui/layout";
import { LinkRow } from "../ui/rows";
import { NeedsConnection } from "./NeedsConnection";

const PLACES = [
  { path: "users", icon: "user", label: "Users", detail: "Accounts, roles and managers" },
  { path: "teams", icon: "users", label: "Teams", detail: "Names and leads" },
  { path: "notion", icon: "refresh-cw", label: "Notion", detail: "Databases and sync" },
  { path: "audit", icon: "file-text", label: "Audit log", detail: "Who did what, and when" },
] as const;

export function AdminMenuPage(): ReactElement {
  return (
    <FormPage title="Admin">
      <NeedsConnection />
      <RaisedCard gap="sm">
        {PLACES.map(({ path, ...row }, index) => (
          <Fragment key={path}>
            {index > 0 && <Rule />}
            <LinkRow {...row} onPress={() => router.push(`/admin/${path}`)} />
          </Fragment>
        ))}
      </RaisedCard>
    </FormPage>
  );
}
