import type { ReactElement } from "react";
import { passwordChangeSchema } from "../../../domain/schemas/auth";
import { authCalls } from "../../api/auth";
import { useDirectWrite } from "../../hooks/useDirectWrite";
import { useServerForm } from "../../hooks/useServerForm";
import { showToast } from "../../store/toasts";
import { ActionButton } from "../ui/buttons";
import { FormTextField } from "../ui/formFields";
import { Sheet } from "../ui/Sheet";
import { Notice } from "../ui/states";
import { NewPasswordField } from "./NewPasswordField";

export function ChangePasswordSheet({ onClose }: { onClose: () => void }): ReactElement {
  const write = useDirectWrite();
  const { form, submit, busy, problem } = useServerForm({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: "", password: "" },
    async send(body) {
      await write(authCalls.changePassword(body));
      onClose();
      showToast({ tone: "good", message: "Password changed. Your other devices are signed out." });
    },
  });
  return (
    <Sheet title="Change password" onClose={onClose}>
      <FormTextField
        password
        control={form.control}
        name="currentPassword"
        label="Current password"
        icon="lock"
        autoComplete="current-password"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label="New password"
        onSubmitEditing={submit}
      />
      {!!problem && <Notice tone="danger" message={problem} />}
      <ActionButton label="Save password" busy={busy} onPress={submit} />
    </Sheet>
  );
}
