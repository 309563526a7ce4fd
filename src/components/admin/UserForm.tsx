import { type ReactElement, type ReactNode, useState } from "react";
import { Controller, useWatch } from "react-hook-form";
import { z } from "zod";
import { ROLES, ROLE_NAMES, Role } from "../../../domain/roles";
import {
  type NewUser,
  type User,
  newPasswordSchema,
  newUserSchema,
} from "../../../domain/schemas/people";
import { peopleCalls } from "../../api/people";
import { useDirectWrite } from "../../hooks/useDirectWrite";
import { useLeaving } from "../ui/useLeaving";
import { useServerForm } from "../../hooks/useServerForm";
import { replaceViewer } from "../../store/session/signIn";
import { showToast } from "../../store/toasts";
import { EmailField } from "../passwords/EmailField";
import { NewPasswordField } from "../passwords/NewPasswordField";
import { FormPage } from "../shell/pages";
import { FormChoiceGroup, FormTextField } from "../ui/formFields";
import { changedValues } from "./changedValues";
import { PersonField, TeamField } from "./pickerFields";
import { SaveButton } from "./SaveButton";

const ROLE_CHOICES = ROLES.map(value => ({ value, label: ROLE_NAMES[value] }));

const editedUserSchema = newUserSchema.extend({
  password: z
    .string()
    .transform(typed => typed || undefined)
    .pipe(newPasswordSchema.optional()),
});

interface UserFormProps {
  /** It is absent for a new account. It is read once, so that a refetch never resets the form. */
  user?: User;
  /** This is drawn above the fields. */
  children?: ReactNode;
}

export function UserForm({ user, children }: UserFormProps): ReactElement {
  const write = useDirectWrite();
  const [opened] = useState(user);
  const [managersTeam, setManagersTeam] = useState<User["team"]>(null);
  const { displayName = "", email = "", role = Role.SeniorPicker } = opened ?? {};
  const { managerId = null, teamId = null } = opened ?? {};

  const { form, ...saving } = useServerForm({
    schema: opened ? editedUserSchema : newUserSchema,
    defaultValues: { displayName, email, role, managerId, teamId, password: "" },
    async send(fields) {
      // Nobody outranks a Superadmin.
      const body = fields.role === Role.Superadmin ? { ...fields, managerId: null } : fields;
      const saved = await write(
        opened
          ? peopleCalls.edit(opened.id, changedValues(body, opened))
          : peopleCalls.create(body as NewUser)
      );
      const news = opened ? "was saved" : "can now sign in";
      showToast({ tone: "good", message: `${saved.displayName} ${news}` });
      leave();
      replaceViewer(saved);
    },
  });
  const { control } = form;
  // Not kept as a draft, since it may hold a password.
  const leave = useLeaving(form.formState.isDirty);
  const chosenRole = useWatch({ control, name: "role" });
  // Unlike a text field, these do not take the focus, so their error may be scrolled out of view.
  const { errors } = form.formState;
  const misplaced =
    errors.role || errors.managerId ? "Not saved. Check the role and manager." : undefined;

  return (
    <FormPage
      title={opened ? displayName : "New user"}
      footer={
        <SaveButton
          label={opened ? "Save" : "Create user"}
          {...saving}
          problem={saving.problem ?? misplaced}
        />
      }
    >
      {children}
      <FormTextField
        control={control}
        name="displayName"
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
      />
      <EmailField control={control} name="email" autoComplete="off" />
      <FormChoiceGroup control={control} name="role" label="Role" choices={ROLE_CHOICES} />
      <Controller
        control={control}
        name="managerId"
        render={binding => (
          <PersonField
            {...binding}
            hidden={chosenRole === Role.Superadmin}
            label="Manager"
            onChoose={manager => setManagersTeam(manager?.team ?? null)}
            among={{ active: true, outranks: chosenRole }}
            initialName={opened?.manager?.displayName}
          />
        )}
      />
      <Controller
        control={control}
        name="teamId"
        render={binding => (
          <TeamField {...binding} managersTeam={managersTeam} initialName={opened?.team?.name} />
        )}
      />
      <NewPasswordField
        control={control}
        name="password"
        label={opened ? "New password" : "First password"}
        {...(opened && { hint: "Leave empty to keep theirs. A new one signs them out." })}
      />
    </FormPage>
  );
}
