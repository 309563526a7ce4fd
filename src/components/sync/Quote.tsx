import { setStringAsync } from "expo-clipboard";
import { type ReactElement, useState } from "react";
import { RADIUS, SPACE } from "../../theme";
import { AppText } from "../ui/AppText";
import { ActionButton } from "../ui/buttons";
import { Column } from "../ui/layout";
import { themedStyles } from "../ui/themed";

/** Someone's words or values, set apart from the app's own. */
export function Quote({ label, text }: { label?: string; text: string }): ReactElement {
  return (
    <Column gap="hair" style={useStyles().quote}>
      {!!label && <AppText kind="smallStrong">{label}</AppText>}
      <AppText selectable>{text}</AppText>
    </Column>
  );
}

export function CopyButton({ text }: { text: string }): ReactElement {
  const [copied, setCopied] = useState(false);
  return (
    <ActionButton
      kind="secondary"
      icon={copied ? "check" : "copy"}
      label={copied ? "Copied" : "Copy text"}
      onPress={() => void setStringAsync(text).then(setCopied)}
    />
  );
}

const useStyles = themedStyles(palette => ({
  quote: { padding: SPACE.md, borderRadius: RADIUS.control, backgroundColor: palette.canvas },
}));
