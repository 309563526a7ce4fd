import type { ReactElement } from "react";
import { IssueListPage } from "../../src/components/issues/IssueListPage";

export default function IssuesRoute(): ReactElement {
  return <IssueListPage />;
}
