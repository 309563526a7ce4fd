import type { ReactElement } from "react";
import type { ReportSort } from "../../../domain/workload";
import { IconButton } from "../ui/buttons";
import type { Choice } from "../ui/chips";
import { MenuChip } from "../ui/MenuChip";
import { SearchRow } from "../ui/SearchBox";

const SORT_CHOICES: Choice<ReportSort>[] = [
  { value: "worst", label: "Worst first" },
  { value: "open", label: "Most open" },
  { value: "name", label: "By name" },
];

interface TeamToolsProps {
  sort: ReportSort;
  onSort: (sort: ReportSort) => void;
  onSearch: (text: string) => void;
  /** Given while the cards are being held in an order that their counts no longer have. */
  onResort: (() => void) | undefined;
}

export function TeamTools({ sort, onSort, onSearch, onResort }: TeamToolsProps): ReactElement {
  return (
    <SearchRow label="Find a person" onSearch={onSearch}>
      {onResort && (
        <IconButton
          kind="primary"
          icon="refresh-cw"
          label="Counts changed: sort again"
          onPress={onResort}
        />
      )}
      <MenuChip label="Sort" choices={SORT_CHOICES} value={sort} onChange={onSort} />
    </SearchRow>
  );
}
