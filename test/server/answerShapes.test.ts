import { cpSync, readFileSync, readdirSync, symlinkSync, writeFileSync } from "node:fs";
import { join, resolve } from "node:path";
import { expect, test } from "vitest";
import { z } from "zod";
import { pageOf, personRefSchema } from "../../domain/schemas/common";
import { serializerFor } from "../../server/http/answers";
import { ADMIN, hire, signIn } from "../support/client";
import { scratchFolder, scratchStore, serving } from "../support/command";

test("undeclared fields are left out at every depth, also in lists, nullables and unions", () => {
  const holder = z.object({ person: personRefSchema.nullable(), note: z.string().optional() });
  const serialize = serializerFor(z.union([pageOf(holder), z.object({ first: holder })]));
  const person = { id: "1", displayName: 'Zoë "Z" \\ 🧹\n' };
  const row = { person: { ...person, passwordHash: "secret" }, passwordHash: "secret" };
  expect(JSON.parse(serialize({ items: [row, { person: null }], next: null, row }))).toEqual({
    items: [{ person }, { person: null }],
    next: null,
  });
  expect(JSON.parse(serialize({ first: row }))).toEqual({ first: { person } });
});

/** A copy of the built server in which every person carries their whole row, as by mistake. */
function buildWithSpreadRows() {
  const folder = scratchFolder();
  cpSync("dist/server", folder, { recursive: true });
  const spreading = readdirSync(folder).filter(name => {
    const code = readFileSync(join(folder, name), "utf8");
    const spread = code.replace(/pushEnabled:\s*(row\d*)\s*\.\s*pushEnabled/, "...$1,$&");
    writeFileSync(join(folder, name), spread);
    return spread !== code;
  });
  expect(spreading).toHaveLength(1);
  symlinkSync(resolve("node_modules"), join(folder, "node_modules"));
  return [join(folder, "cli.mjs")];
}

test("the built server sends no password hash even if a person's row is spread into them", async () => {
  const { url } = await serving(await scratchStore(), { program: buildWithSpreadRows() });
  const admin = await signIn(url, ADMIN);
  const picker = await hire(url, admin, "Pia Picker", 6);
  const answers = JSON.stringify([
    picker.session,
    await picker.get("/me"),
    await admin.get("/admin/users"),
    await admin.get(`/admin/users/${picker.id}`),
    await admin.patch(`/admin/users/${picker.id}`, { displayName: "Pia P" }),
    await admin.get("/audit"),
  ]);
  expect(answers).toContain(picker.email);
  expect(answers).not.toMatch(/argon2|passwordHash|scopeVersion/);
});
