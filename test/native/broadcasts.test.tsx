import { fireEvent, screen } from "@testing-library/react-native";
import { currentPath, goTo, openApp, outboxDrained, phone, setUpSite } from "./support/app";

const site = setUpSite();

const tap = async (name, role = "button") =>
  fireEvent.press(await screen.findByRole(role, { name }));

test("an Area Manager must choose the team, and only that team gets the broadcast", async () => {
  await openApp("/broadcasts", { as: site.area });
  await screen.findByText("No broadcasts");
  await tap("New broadcast");
  fireEvent.changeText(await screen.findByLabelText("Title"), "New tape guns");
  fireEvent.changeText(screen.getByLabelText("Message"), "Collect one from the cage");
  await tap("One team", "radio");
  await tap("Send broadcast");
  await screen.findByText("Choose the team to send it to");
  await tap("Team: Choose a team");
  await tap(/^Packing/, "radio");
  await tap("Send broadcast");
  await screen.findByRole("heading", { name: "New tape guns" });
  await outboxDrained();

  expect(await site.otherPicker.all("/broadcasts")).toMatchObject([{ title: "New tape guns" }]);
  expect(await site.picker.all("/broadcasts")).toEqual([]);
});

test("the Dashboard shows three unread, and reading one offline lowers the count", async () => {
  for (const title of ["Note 1", "Note 2", "Note 3", "Note 4"]) {
    await site.ops.post("/broadcasts", { title, body: `About ${title}`, audience: "all" });
  }
  await openApp("/", { as: site.picker });
  await screen.findByRole("tab", { name: "Broadcasts, 4 unread" });
  expect((await screen.findAllByText(/^Note/)).map(text => text.props.children)).toEqual([
    "Note 4",
    "Note 3",
    "Note 2",
  ]);

  site.wifi.cut();
  await tap(/^Note 3, unread/);
  await screen.findByRole("heading", { name: "Note 3" });
  await tap("Back");
  await screen.findByRole("tab", { name: "Broadcasts, 3 unread" });
  expect(screen.queryByText("Note 3")).toBeNull();

  site.wifi.mend();
  phone.setRadio(true);
  await screen.findByText("Note 1");
  await outboxDrained();
  expect((await site.picker.get("/broadcasts/unread")).count).toBe(3);
});

test("a Supervisor has no way to the form, and a failed list does not look empty", async () => {
  site.wifi.fault = ({ url }) => url === "/broadcasts" && "500";
  await openApp("/", { as: site.supervisor });
  await goTo("/broadcast/new");
  await screen.findByText("Could not load");

  expect(currentPath()).toBe("/broadcasts");
  expect(screen.queryByText(/^(New broadcast|No broadcasts)$/)).toBeNull();
});
