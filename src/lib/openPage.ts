import { type Href, router } from "expo-router";

const TABS = ["/", "/tasks", "/team", "/issues", "/broadcasts"];

/** Opens a page from anywhere. A tab is gone back to, as opening one would stack a second tab bar. */
export function openPage(href: string): void {
  const isTab = TABS.includes(href.replace(/\?.*/, ""));
  if (isTab && router.canDismiss()) router.dismissTo(href as Href);
  else router.navigate(href as Href);
}
