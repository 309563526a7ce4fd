import { type ReactElement, type ReactNode, useState } from "react";
import { Column } from "./layout";
import { PagedList, type PagedLoadable } from "./PagedList";
import { Gutters } from "./pageParts";
import { SearchBox } from "./SearchBox";
import { Sheet } from "./Sheet";
import { BlankState } from "./states";

interface PickerSheetProps<Item> {
  title: string;
  searchLabel: string;
  /** The caller searches on the server, so the list may be of any length. */
  onSearch: (text: string) => void;
  query: PagedLoadable<Item>;
  /** Usually an `OptionRow`. */
  renderItem: (item: Item) => ReactElement;
  /** Above the results, such as a "Nobody" option. */
  header?: ReactNode;
  /** Pinned under the results. It must keep clear of the home bar. */
  footer?: ReactNode;
  onClose: () => void;
}

export function PickerSheet<Item extends { id: string }>({
  title,
  searchLabel,
  onSearch,
  onClose,
  footer,
  ...list
}: PickerSheetProps<Item>): ReactElement {
  const [searched, setSearched] = useState(false);
  const search = (text: string): void => {
    setSearched(text.trim() !== "");
    onSearch(text);
  };
  return (
    <Sheet title={title} onClose={onClose} holdsList>
      <Column gap="sm" grow>
        <Gutters>
          <SearchBox label={searchLabel} onSearch={search} />
        </Gutters>
        <PagedList
          gap="hair"
          empty={
            searched ? (
              <BlankState icon="search" title="No match" message="Try part of the name." />
            ) : (
              <BlankState icon="inbox" title="None to choose from yet" />
            )
          }
          {...list}
        />
      </Column>
      {footer}
    </Sheet>
  );
}
