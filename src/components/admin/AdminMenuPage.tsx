import { router } from "expo-router";
import type { ReactElement } from "react";
import { FormPage } from "../shell/pages";
import { RowGroup } from "../ui/RowGroup";
import { LinkRow } from "../ui/rows";
import { NeedsConnection } from "./NeedsConnection";

const PLACES = [
  { path: "users", icon: "user", label: "Users", detail: "Accounts, roles and managers" },
  { path: "users/import", icon: "upload", label: "Import people", detail: "Many at once" },
  { path: "teams", icon: "users", label: "Teams", detail: "Names, leads and members" },
  { path: "notion", icon: "refresh-cw", label: "Notion", detail: "Databases and sync" },
  { path: "audit", icon: "file-text", label: "Audit log", detail: "Who did what, and when" },
] as const;

export function AdminMenuPage(): ReactElement {
  return (
    <FormPage title="Admin">
      <NeedsConnection />
      <RowGroup>
        {PLACES.map(({ path, ...row }) => (
          <LinkRow key={path} {...row} onPress={() => router.push(`/admin/${path}`)} />
        ))}
      </RowGroup>
    </FormPage>
  );
}
