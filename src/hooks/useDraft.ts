import { useCallback, useEffect, useState } from "react";
import type { FieldValues, Path, PathValue, UseFormReturn } from "react-hook-form";
import { useStore } from "zustand";
import { useUserSession } from "../store/session/signIn";

/** Like `useState`, but kept on disk for this person under `name`. Setting `undefined` discards it. */
export function useDraft<Value>(name: string): [Value | undefined, (value?: Value) => void] {
  const { drafts } = useUserSession();
  const value = useStore(drafts.store, all => all[name] as Value | undefined);
  return [value, useCallback(next => drafts.set(name, next), [drafts, name])];
}

export interface FormDraft {
  /** The form opened with something that was typed earlier. */
  restored: boolean;
  /** Call it once the form is saved or abandoned. */
  discard: () => void;
}

/**
 * Keeps the fields that differ from the form's defaults as a draft, and puts them back when the form
 * next opens under the same name, such as "task/new". The values must survive JSON.
 */
export function useFormDraft<Values extends FieldValues, Context, Output>(
  name: string,
  form: UseFormReturn<Values, Context, Output>
): FormDraft {
  const { drafts } = useUserSession();
  const [restored] = useState(() => drafts.store.getState()[name] !== undefined);
  const { setValue, subscribe } = form;

  useEffect(() => {
    for (const [field, value] of Object.entries(drafts.store.getState()[name] ?? {})) {
      setValue(field as Path<Values>, value as PathValue<Values, Path<Values>>, {
        shouldDirty: true,
      });
    }
    let seen: string | undefined;
    return subscribe({
      formState: { values: true },
      callback({ values, defaultValues }) {
        const defaults: FieldValues = defaultValues ?? {};
        const typed = Object.entries(values).filter(
          ([field, value]) => JSON.stringify(value) !== JSON.stringify(defaults[field])
        );
        // Submitting notifies too, and must not bring back a draft that was just discarded.
        const text = JSON.stringify(typed);
        if (text === seen) return;
        seen = text;
        drafts.set(name, typed.length > 0 ? Object.fromEntries(JSON.parse(text)) : undefined);
      },
    });
  }, [drafts, name, setValue, subscribe]);

  return { restored, discard: useCallback(() => drafts.set(name, undefined), [drafts, name]) };
}
