import type { UserObjectResponse } from "@notionhq/client";
import type { PersonRef } from "../../domain/schemas/common";
import type { Db } from "../db/store";
import { personRef } from "../people/users";
import { type Notion, ignoreStatuses } from "./connection";
import { normalEmail } from "../../domain/emails";

/** Matches Notion's people with the app's, by email. */
export interface People {
  inApp(person: Partial<UserObjectResponse>): Promise<string | undefined>;
  inNotion(userId: string): Promise<string | undefined>;
  /** Whether this Notion user is the sync itself. */
  isConnection(notionId: string): Promise<boolean>;
  isActive(userId: string | null | undefined): boolean;
  named(userId: string | null): PersonRef | null;
}

export const PEOPLE_HIDDEN =
  "Assignees are not synced, because Notion does not show who its people are. Let the connection read user information with email addresses.";

/** A connection that may not read people matches nobody. */
const ignoreRefusal = ignoreStatuses(400, 403, 404);

function emailOf(person: Partial<UserObjectResponse>): string | undefined {
  const email = person.type === "person" ? person.person?.email : undefined;
  return email && normalEmail(email);
}

export async function matchPeople(db: Db, notion: Notion, onHidden: () => void): Promise<People> {
  const users = await db
    .selectFrom("users")
    .select(["id", "email", "displayName", "active"])
    .execute();
  const byEmail = new Map(users.map(user => [user.email, user.id]));
  const byId = new Map(users.map(user => [user.id, user]));
  const appIds = new Map<string | undefined, string>();
  const notionIds = new Map<string, string | undefined>();
  const known = new Set<string | undefined>();
  let listed = false;
  let connection: UserObjectResponse | undefined;

  function remember(person: Partial<UserObjectResponse>): void {
    known.add(person.id);
    const userId = byEmail.get(emailOf(person) ?? "");
    if (!userId) return;
    appIds.set(person.id, userId);
    notionIds.set(userId, person.id);
  }

  /** Pages usually name their people in full, so the members are listed only when one is needed. */
  async function listMembers(): Promise<void> {
    for (let cursor: string | undefined; !listed; listed = !cursor) {
      const page = await notion
        .send(client => client.users.list({ start_cursor: cursor, page_size: 100 }))
        .catch(ignoreRefusal);
      const members = page?.results.filter(user => user.type === "person");
      if (!members || (members.length > 0 && !members.some(emailOf))) onHidden();
      page?.results.forEach(remember);
      cursor = page?.next_cursor ?? undefined;
    }
  }

  /** For someone whom a page names by id alone. The list omits guests. */
  async function lookUp(user_id: string): Promise<void> {
    if (!known.has(user_id)) await listMembers();
    if (known.has(user_id)) return;
    const guest = await notion
      .send(client => client.users.retrieve({ user_id }))
      .catch(ignoreRefusal);
    remember(guest ?? { id: user_id });
  }

  return {
    async inApp(person) {
      if (person.type) remember(person);
      else await lookUp(person.id ?? "");
      return appIds.get(person.id);
    },
    async inNotion(userId) {
      if (!notionIds.has(userId)) await listMembers();
      return notionIds.get(userId);
    },
    async isConnection(notionId) {
      connection ??= await notion.send(client => client.users.me({})).catch(ignoreRefusal);
      return connection?.id === notionId;
    },
    isActive: id => byId.get(id ?? "")?.active === 1,
    // A person with no account here is known by name alone.
    named: id => personRef(id, byId.get(id ?? "")?.displayName ?? id),
  };
}
