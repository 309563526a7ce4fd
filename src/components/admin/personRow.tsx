import type { ReactElement } from "react";
import { ROLE_NAMES } from "../../../domain/roles";
import type { User } from "../../../domain/schemas/people";
import { Avatar } from "../ui/Avatar";

interface PersonRow {
  label: string;
  detail: string;
  leading: ReactElement;
}

/** How a person reads in a list. The email tells namesakes apart. */
export function personRow({ displayName, role, team, email, active }: User): PersonRow {
  const place = [!active && "Deactivated", ROLE_NAMES[role], team?.name].filter(Boolean);
  return {
    label: displayName,
    detail: `${place.join(" · ")}\n${email}`,
    leading: <Avatar name={displayName} tone={active ? undefined : "quiet"} />,
  };
}
