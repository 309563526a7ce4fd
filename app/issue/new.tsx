import type { ReactElement } from "react";
import { ReportIssuePage } from "../../src/components/issues/ReportIssuePage";

export default function ReportIssueRoute(): ReactElement {
  return <ReportIssuePage />;
}
