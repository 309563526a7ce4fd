import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { PASSWORD } from "../support/client";
import { currentPath, killApp, openApp, outboxDrained, phone, setUpSite } from "./support/app";

const site = setUpSite();

const tap = async label => fireEvent.press(await screen.findByLabelText(label));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

async function onAnotherPhone(path, person) {
  await outboxDrained();
  await killApp();
  phone.wipe();
  await openApp(path, { as: person });
}

async function pickDue(moment) {
  await tap(/^Date and time: /);
  if (Platform.OS === "ios") {
    const picker = screen.UNSAFE_root.find(
      node => node.props.mode === "datetime" && typeof node.type === "string"
    );
    await act(async () => picker.props.onChange({ nativeEvent: { timestamp: moment.getTime() } }));
    return tap("Set");
  }
  for (const mode of ["date", "time"]) {
    const [dialog] = DateTimePickerAndroid.open.mock.lastCall;
    expect(dialog.mode).toBe(mode);
    // As the dialogs do, each changes its own half of the value that it was opened with.
    const picked = new Date(dialog.value);
    if (mode === "date")
      picked.setFullYear(moment.getFullYear(), moment.getMonth(), moment.getDate());
    else picked.setHours(moment.getHours(), moment.getMinutes());
    await act(async () => dialog.onValueChange({}, picked));
  }
}

test("a lead assigns a task, the picker finishes it, and another team's lead finds no trace", async () => {
  await openApp();
  await type("Email", site.lead.email);
  await type("Password", PASSWORD);
  await tap("Sign in");
  await tap("New task");
  await type("Title", "Recount aisle 14");
  await tap("Assignee: Nobody");
  await tap(/^Pia Picker, /);
  await tap("High");
  await tap("Tomorrow");
  await tap("Create task");
  await screen.findByText(/^Lena Lead created this task/);
  const path = currentPath();

  await onAnotherPhone("/", site.picker);
  await screen.findByLabelText("High priority: 1");
  await tap("My tasks: 1");
  await tap(/^Recount aisle 14, /);
  await tap("Start");
  await type("Add a comment", "Two short in bin C");
  await tap("Send");
  await tap("Mark done");
  await screen.findByText("Done: Recount aisle 14");

  await onAnotherPhone(path, site.lead);
  await screen.findByText("Status: from In progress to Done");
  await screen.findByText("Two short in bin C");
  expect(screen.getAllByText(/^Pia Picker changed this task/)).toHaveLength(2);
  expect(site.wifi.requests.filter(({ status }) => status >= 400)).toEqual([]);

  await onAnotherPhone(path, site.otherLead);
  await screen.findByText("Task not found");
  expect(screen.queryByText(/aisle 14/)).toBeNull();
});

test("the phone's picker sets a due time, the draft outlives the app, and a double tap saves once", async () => {
  const { otherLead } = site;
  const due = new Date(2031, 4, 6, 7, 45);
  await openApp("/task/new", { as: otherLead });
  await type("Title", "Service the wrapper");
  await pickDue(due);
  await screen.findByLabelText("Date and time: 6 May 2031 07:45");

  await killApp();
  await openApp("/task/new");
  const create = await screen.findByLabelText("Create task");
  fireEvent.press(create);
  fireEvent.press(create);

  await screen.findByText(/^Otto Other created this task/);
  expect(site.wifi.sent(/^POST \/tasks$/)).toHaveLength(1);
  expect(await otherLead.all("/tasks")).toMatchObject([
    { title: "Service the wrapper", dueAt: due.toISOString() },
  ]);
});
