import { type ReactElement, useState } from "react";
import { usePeopleImport } from "../../../hooks/usePeopleImport";
import { useLeaving } from "../../ui/useLeaving";
import { ImportForm } from "./ImportForm";
import { ImportPreview } from "./ImportPreview";
import { PasswordSlips } from "./PasswordSlips";

const PASSWORDS_LOST = {
  title: "Leave without the passwords?",
  message:
    "They are shown only once. To get new ones, import the same file again and ask for new passwords.",
  confirmLabel: "Leave",
  cancelLabel: "Stay",
  danger: true,
};

export function ImportPage(): ReactElement {
  const importing = usePeopleImport();
  const { imported, preview, progress } = importing;
  const [pasted, setPasted] = useState("");
  const [slipsKept, setSlipsKept] = useState(false);
  const holdsPasswords = imported ? !slipsKept : progress !== undefined;
  useLeaving(holdsPasswords, PASSWORDS_LOST);

  if (imported)
    return <PasswordSlips people={imported.created} onKept={() => setSlipsKept(true)} />;
  if (preview) return <ImportPreview {...importing} preview={preview} />;
  return <ImportForm {...importing} pasted={pasted} onPaste={setPasted} />;
}
