import { type ReactElement, memo } from "react";
import { ROLE_NAMES } from "../../../domain/roles";
import type { Overview } from "../../../domain/schemas/team";
import { pluralize } from "../../../domain/text";
import { PageHeading, goBack } from "../shell/PageHeading";
import { Gutters } from "../ui/pageParts";
import { teamLinks } from "./countLinks";
import { peopleWords } from "./reportWords";
import { Totals } from "./Totals";
import { Trail } from "./Trail";

function sizeWords({ reports }: Overview): string {
  const below = reports.reduce((people, report) => people + (report.below?.people ?? 0), 0);
  const direct = pluralize(reports.length, "direct report");
  return below > 0 ? `${direct} · ${peopleWords(reports.length + below)}` : direct;
}

interface TeamHeaderProps {
  overview: Overview | undefined;
  /** The overview of someone under the viewer, as opposed to the tab. */
  pushed: boolean;
}

export const TeamHeader = memo(function TeamHeader({
  overview,
  pushed,
}: TeamHeaderProps): ReactElement {
  const manager = overview?.trail.at(-1);
  const hasTotals = overview && manager && overview.reports.length > 0;
  const subtitle = [pushed && manager && ROLE_NAMES[manager.role], overview && sizeWords(overview)];
  return (
    <>
      <PageHeading
        title={pushed && manager ? `${manager.displayName}’s team` : "Team"}
        subtitle={subtitle.filter(Boolean).join(" · ")}
        onBack={pushed ? goBack : undefined}
      />
      <Gutters>
        {pushed && overview && <Trail trail={overview.trail} />}
        {hasTotals && (
          <Totals links={teamLinks(manager, overview.totals, pushed ? undefined : "My team")} />
        )}
      </Gutters>
    </>
  );
});
