import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { serveStandIn } from "../../server/demo/notion/standIn";
import { peopleAt } from "../support/notionPeople";
import { currentPath, goTo, openApp, setUpSite } from "./support/app";

const env = {};
let standIn;
let notion;
beforeAll(async () => {
  standIn = await serveStandIn();
  notion = peopleAt(standIn);
  Object.assign(env, standIn.env);
});
afterAll(() => standIn.close());
const site = setUpSite({ env });

const press = async (name, role = "button") =>
  fireEvent.press(await screen.findByRole(role, { name }));
const paste = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

test("a Superadmin connects two databases, changes the mapping and reads what went wrong", async () => {
  notion.addPage({ Name: "Odd row", Status: "Parked" });
  await openApp("/admin/notion", { as: site.admin });
  await paste("Task database", "our tasks");
  await paste("Issue database", "d".repeat(32));
  await press("Continue to the mapping");
  await screen.findByText("Paste the database's link from Notion, or its id");

  await paste("Task database", notion.tasks.id);
  await press("Continue to the mapping");
  await screen.findByText(/Notion shows no such issue database/);

  await paste("Issue database", notion.issues.id);
  await press("Continue to the mapping");
  await press("Priority: Priority");
  await press("Not synced", "radio");
  await press("Save and sync");
  await screen.findByText(/Status “Parked” is not one of Open/);
  expect((await site.admin.get("/notion/config")).fieldMap.task.priority).toBeNull();

  await screen.findByText("Connected");
  for (const row of standIn.workspace.rows.values()) row.shared = false;
  await site.admin.post("/notion/sync");
  await press("Sync now");
  await press("Treat 1 missing page as deleted");
  await press("Treat as deleted");
  await screen.findByText("0 records linked");
  expect(await site.admin.all("/tasks")).toMatchObject([{ status: "cancelled" }]);

  await screen.findByText("Connected");
  notion.tasks.shared = false;
  await press("Sync now");
  await screen.findByText("Not syncing");
  expect(screen.getByText(/“Tasks” is in Notion's trash, or no longer shared/)).toBeOnTheScreen();
});

test("typed links are not dropped without a question", async () => {
  notion.tasks.shared = true;
  await site.admin.put("/notion/config", notion.databases);
  await openApp("/admin", { as: site.admin });
  await goTo("/admin/notion");
  await press("Change the settings");
  await press("Cancel");

  await press("Change the settings");
  await paste("Task database", "half a link");
  await press("Cancel");
  await press("Keep editing");
  await act(async () => router.back());
  await press("Keep editing");
  expect(screen.getByLabelText("Task database")).toHaveDisplayValue("half a link");

  await act(async () => router.back());
  await press("Discard");
  await waitFor(() => expect(currentPath()).toBe("/admin"));
});

test("a pause that Notion asked for is shown with its end", async () => {
  await site.admin.put("/notion/config", notion.databases);
  standIn.intercept = () => ({ status: 429, retryAfter: 600 });
  await site.admin.post("/notion/sync");
  await openApp("/admin/notion", { as: site.admin });
  await screen.findByText(/Notion asked the sync to wait until .*\d\d:\d\d/);
  expect(screen.queryByText("Syncing")).toBeNull();
});
