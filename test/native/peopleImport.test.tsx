import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { printAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { signIn } from "../support/client";
import { currentPath, openApp, setUpSite } from "./support/app";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-print", () => ({ printAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const site = setUpSite();
const press = async name => fireEvent.press(await screen.findByRole("button", { name }));

test("a picked file is imported, and its slips are printed and shared, leaving no copy", async () => {
  await openApp("/admin", { as: site.admin });
  await press(/^Import people,/);
  const picked = new File("file:///cache/staff.csv");
  picked.write(`Name,Email,Role,Manager\nZoë Nowak,e10234@site,6,${site.lead.email}`);
  getDocumentAsync.mockResolvedValue({ assets: [{ name: "staff.csv", uri: picked.uri }] });
  await press("Choose a CSV file");
  await screen.findByText(/Senior Picker · under Lena Lead/);
  await press("Import 1 person");

  const password = (await screen.findByText(/^([^aeiou\W][aeiou]){6}$/)).props.children;
  const zoe = await signIn(site.server.url, { email: "e10234@site", password });
  expect(zoe).toMatchObject({ displayName: "Zoë Nowak", managerId: site.lead.id });
  await press("Print slips");
  await waitFor(() =>
    expect(printAsync).toHaveBeenCalledWith({ html: expect.stringContaining(password) })
  );
  await press("Save as CSV");
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const shared = new File(shareAsync.mock.calls[0][0]);
  expect(await shared.text()).toContain(`Zoë Nowak,e10234@site,${password}`);

  await press("Back");
  await waitFor(() => expect([currentPath(), shared.exists]).toEqual(["/admin", false]));
});
