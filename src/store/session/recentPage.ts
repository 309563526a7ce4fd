import AsyncStorage from "@react-native-async-storage/async-storage";
import { clock } from "../../lib/clock";

const KEY = "recentPage";
/** After longer than a break, a person expects to start from the Dashboard. */
const RECENT_MS = 30 * 60_000;

interface RecentPage {
  owner: string;
  href: string;
  leftAt: number;
}

// It is only a convenience, so no failure of the disk is reported.

export function rememberPage(owner: string, href: string): void {
  const page: RecentPage = { owner, href, leftAt: clock.now() };
  AsyncStorage.setItem(KEY, JSON.stringify(page)).catch(() => {});
}

export function forgetPage(): void {
  AsyncStorage.removeItem(KEY).catch(() => {});
}

/** Where this person was when the system ended the app, if that was a short while ago. */
export async function takeRecentPage(owner: string | undefined): Promise<string | undefined> {
  const page = await AsyncStorage.getItem(KEY)
    .then(text => JSON.parse(text ?? "null") as RecentPage | null)
    .catch(() => null);
  forgetPage();
  const isTheirs = page && page.owner === owner && clock.now() - page.leftAt < RECENT_MS;
  return isTheirs ? page.href : undefined;
}
