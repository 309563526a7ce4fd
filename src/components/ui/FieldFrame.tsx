import type { ReactElement, ReactNode } from "react";
import { RADIUS, SPACE, TARGET } from "../../theme";
import { AppText } from "./AppText";
import { useErrorInView } from "./errorInView";
import { Icon } from "./Icon";
import { Column, Row } from "./layout";
import { themedStyles } from "./themed";
import { typefaceOf } from "./typeface";

export interface FieldWords {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above any control, and its hint or error below. */
export function FieldFrame({
  label,
  hint,
  error,
  children,
}: FieldWords & { children: ReactNode }): ReactElement {
  return (
    <Column ref={useErrorInView(error)} gap="xs">
      <AppText kind="label" tone="quiet">
        {label}
      </AppText>
      {children}
      {!!error && (
        <Row gap="xs" role="alert">
          <Icon name="alert-circle" size={15} tone="danger" />
          <AppText kind="small" tone="danger">
            {error}
          </AppText>
        </Row>
      )}
      {!error && !!hint && (
        <AppText kind="small" tone="quiet">
          {hint}
        </AppText>
      )}
    </Column>
  );
}

/** The box that every input is drawn in. */
export const useWellStyles = themedStyles(palette => ({
  well: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: TARGET,
    paddingLeft: SPACE.md,
    gap: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.well,
  },
  search: { borderColor: palette.cardEdge, backgroundColor: palette.card },
  focused: { borderColor: palette.brand, boxShadow: `0 0 0 1px ${palette.brand}` },
  invalid: { borderColor: palette.danger },
  focusedInvalid: { boxShadow: `0 0 0 1px ${palette.danger}` },
  input: {
    ...typefaceOf("body"),
    // iOS sets a single line too low when it has a line height.
    lineHeight: undefined,
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    paddingRight: SPACE.md,
    color: palette.text,
    // The well shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 2 * TARGET, paddingVertical: SPACE.md, textAlignVertical: "top" },
}));
