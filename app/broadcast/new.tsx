import type { ReactElement } from "react";
import { NewBroadcastPage } from "../../src/components/broadcasts/NewBroadcastPage";

export default function NewBroadcastRoute(): ReactElement {
  return <NewBroadcastPage />;
}
