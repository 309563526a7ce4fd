import { xorBy } from "es-toolkit/array/xorBy";
import type { ReactElement, ReactNode } from "react";
import type { PersonRef } from "../../../domain/schemas/common";
import { pluralize } from "../../../domain/text";
import { SPACE } from "../../theme";
import { ActionButton } from "../ui/buttons";
import { Icon } from "../ui/Icon";
import { Gutters, useBottomClearance } from "../ui/pageParts";
import { LinkRow } from "../ui/rows";
import { AssignableSheet } from "./AssignableSheet";

interface AssigneesSheetProps {
  chosen: readonly PersonRef[];
  /** Called at each tick, so that closing the sheet in any way loses none. */
  onChange: (chosen: PersonRef[]) => void;
  onClose: () => void;
}

function Footer({ children }: { children: ReactNode }): ReactElement {
  return (
    <Gutters style={{ paddingTop: SPACE.sm, paddingBottom: useBottomClearance() }}>
      {children}
    </Gutters>
  );
}

export function AssigneesSheet({ chosen, onChange, onClose }: AssigneesSheetProps): ReactElement {
  return (
    <AssignableSheet
      title="One task each for"
      onClose={onClose}
      firstRow={
        <LinkRow
          icon="x"
          label="Untick all"
          trailing={null}
          disabled={chosen.length === 0}
          onPress={() => onChange([])}
        />
      }
      footer={
        <Footer>
          <ActionButton
            kind={chosen.length > 0 ? "primary" : "secondary"}
            label={
              chosen.length > 0
                ? `Use ${pluralize(chosen.length, "person", "people")}`
                : "Leave unassigned"
            }
            onPress={onClose}
          />
        </Footer>
      }
      renderPerson={(person, row) => {
        const ticked = chosen.some(({ id }) => id === person.id);
        return (
          <LinkRow
            {...row}
            role="checkbox"
            aria-checked={ticked}
            trailing={
              <Icon
                name={ticked ? "check-square" : "square"}
                size={22}
                tone={ticked ? "brand" : "quiet"}
              />
            }
            onPress={() => onChange(xorBy(chosen, [person], ({ id }) => id))}
          />
        );
      }}
    />
  );
}
