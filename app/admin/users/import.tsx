import type { ReactElement } from "react";
import { ImportPage } from "../../../src/components/admin/import/ImportPage";

export default function ImportPeopleRoute(): ReactElement {
  return <ImportPage />;
}
