import type { ReactElement } from "react";
import { NotionPage } from "../../src/components/notion/NotionPage";

export default function NotionRoute(): ReactElement {
  return <NotionPage />;
}
