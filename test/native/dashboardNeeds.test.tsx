import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { openApp, setUpSite } from "./support/app";

const site = setUpSite();
const button = name => screen.findByRole("button", { name });

test("an issue acknowledged offline leaves the Dashboard at once", async () => {
  await site.picker.post("/issues", { title: "Oil spill", category: "safety", severity: "high" });
  await openApp("/", { as: site.lead });
  fireEvent.press(await button(/^1 issue to acknowledge/));
  const acknowledge = await button("Acknowledge");

  site.wifi.cut();
  fireEvent.press(acknowledge);
  fireEvent.press(await button("Back"));
  await button("Routines");
  await waitFor(() => expect(screen.queryByText(/to acknowledge/)).toBeNull());
});
