import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { PASSWORD, signIn } from "../support/client";
import { openMailbox } from "../support/mailbox";
import { currentPath, currentUserSession, goTo, openApp, setUpSite } from "./support/app";

const env = { PUBLIC_URL: "https://tasks.example.test" };
let mailbox;
beforeAll(async () => {
  mailbox = await openMailbox();
  env.SMTP_URL = mailbox.url;
});
const site = setUpSite({ env });
afterAll(() => mailbox.close());

const press = async (name, role = "button") =>
  fireEvent.press(await screen.findByRole(role, { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

test("a new user is created once, though the first answer is lost", async () => {
  await openApp("/admin", { as: site.admin });
  await press(/^Users,/);
  await press("New user");
  await type("Name", "Nia New");
  await type("Email", "nia@example.test");
  await press("Manager: Nobody");
  await press(/^Lena Lead,/, "radio");
  await type("First password", PASSWORD);
  site.wifi.spoil(/POST \/admin\/users/, "lose");
  await press("Create user");
  await screen.findByText(/Can't reach the server/);
  await press("Create user");
  await screen.findByText("Nia New can now sign in");
  await waitFor(() => expect(currentPath()).toBe("/admin/users"));
  const nia = await signIn(site.server.url, { email: "nia@example.test" });
  expect(nia).toMatchObject({ role: 6, managerId: site.lead.id });
});

test("deactivating a user leads to the tasks that they leave", async () => {
  const { admin, otherPicker } = site;
  await admin.post("/tasks", { title: "Tape the cartons", assigneeId: otherPicker.id });
  await openApp(`/admin/users/${otherPicker.id}`, { as: admin });
  await press("Deactivate");
  await screen.findByText(/1 unfinished task will need a new owner/);
  fireEvent.press(screen.getAllByRole("button", { name: "Deactivate" }).at(-1));
  await press("1 unfinished task, Give them to someone else");
  await screen.findByText("Tape the cartons");
  expect((await otherPicker.send("GET", "/me")).status).toBe(401);
});

test("a team's new name shows in the list, and in the audit log with its old one", async () => {
  await openApp("/admin/teams", { as: site.admin });
  await press("Packing, Led by Otto Other");
  await type("Name", "Dispatch");
  await press("Save");
  await screen.findByRole("button", { name: "Dispatch, Led by Otto Other" });

  await goTo("/admin/audit");
  await screen.findByText("Administrator changed the team “Dispatch”");
  expect(screen.getByText("Was: Packing")).toBeTruthy();
  await press("Entity: Everything");
  await press("Broadcasts", "radio");
  await screen.findByText("No entries match");
});

test.each(["", "/users", "/teams", "/audit"])(
  "anyone else who opens /admin%s is told so, and makes no forbidden call",
  async path => {
    await openApp(`/admin${path}`, { as: site.ops });
    await screen.findByText("For Superadmins only");
    await waitFor(() => expect(site.wifi.sent(/GET \/me/)).not.toEqual([]));
    expect(site.wifi.sent(/\/(admin|audit|notion)/)).toEqual([]);
  }
);

test("offline, a toggle moves back and signing out warns of unsent edits", async () => {
  await openApp("/task/new", { as: site.lead });
  await type("Title", "Count aisle 4");
  site.wifi.cut();
  await press("Create task");
  await waitFor(() => expect(currentPath()).not.toBe("/task/new"));

  await goTo("/profile");
  await press("Reminders", "switch");
  await screen.findByText(/^Not changed/);
  await screen.findByRole("switch", { name: "Reminders", checked: true });

  await press("Sign out");
  await screen.findByText("1 change has not been sent");
  await press("Stay signed in");
  expect(currentUserSession()).toBeDefined();
  await press("Sign out");
  await press("Sign out anyway");
  await waitFor(() => expect(currentPath()).toBe("/sign-in"));
});

test("a forgotten password is replaced through the mailed link", async () => {
  const { email } = site.colleague;
  await openApp("/forgot");
  await type("Email", email);
  await press("Send reset link");
  await screen.findByText("Check your email");
  await waitFor(() => expect(mailbox.letters).toHaveLength(1));

  await goTo(`/reset#token=${mailbox.letters[0].token}`);
  await type("New password", "a brand new password");
  await press("Save password");
  await screen.findByText("Password changed");
  const { id } = await signIn(site.server.url, { email, password: "a brand new password" });
  expect(id).toBe(site.colleague.id);
});
