import type { ReactElement } from "react";
import { BroadcastListPage } from "../../src/components/broadcasts/BroadcastListPage";

export default function BroadcastsRoute(): ReactElement {
  return <BroadcastListPage />;
}
