import type { ReactElement } from "react";
import { InboxPage } from "../../src/components/inbox/InboxPage";

export default function InboxRoute(): ReactElement {
  return <InboxPage />;
}
