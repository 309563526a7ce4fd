import { type ReactElement, useState } from "react";
import { useAuditLog } from "../../hooks/useAdmin";
import { PushedPage } from "../shell/pages";
import { ActionButton } from "../ui/buttons";
import { PagedList } from "../ui/PagedList";
import { Gutters } from "../ui/pageParts";
import { SearchBox } from "../ui/SearchBox";
import { BlankState } from "../ui/states";
import { AuditRow } from "./AuditRow";
import { type AuditChoices, AuditFilters } from "./AuditFilters";

export function AuditLogPage(): ReactElement {
  const [choices, setChoices] = useState<AuditChoices>({});
  const { actor, fromNotion, q, entityType, record, period } = choices;
  const change = (changed: AuditChoices): void => setChoices({ ...choices, ...changed });
  const [timesCleared, setTimesCleared] = useState(0);
  const clear = (): void => {
    setChoices({});
    setTimesCleared(timesCleared + 1);
  };
  const filter = {
    actorId: actor?.id,
    source: fromNotion ? ("notion" as const) : undefined,
    q,
    ...(record ? { entityId: record.entityId } : { entityType }),
    from: period?.from,
    to: period?.to,
  };
  return (
    <PushedPage title="Audit log">
      <Gutters>
        <SearchBox
          key={timesCleared}
          label="Find a task by title"
          onSearch={text => change({ q: text })}
        />
        <AuditFilters choices={choices} onChange={change} />
      </Gutters>
      <PagedList
        // A new filter starts at its newest entry.
        key={JSON.stringify(filter)}
        inCard
        query={useAuditLog(filter)}
        empty={
          <BlankState icon="search" title="No entries match">
            <ActionButton kind="secondary" label="Clear filters" onPress={clear} />
          </BlankState>
        }
        renderItem={entry => (
          <AuditRow entry={entry} onFollow={record ? undefined : () => change({ record: entry })} />
        )}
      />
    </PushedPage>
  );
}
