import type { ComponentProps, ReactElement } from "react";
import { ActionButton } from "../ui/buttons";
import { useIsDesk } from "../ui/room";
import { PushedPage } from "./pages";

interface AddingPageProps extends Omit<ComponentProps<typeof PushedPage>, "floating"> {
  add: Pick<ComponentProps<typeof ActionButton>, "icon" | "label" | "onPress">;
}

/** A pushed list with a button that adds to it. At a desk, a floating one would be far from the list. */
export function AddingPage({ add, actions, ...page }: AddingPageProps): ReactElement {
  const isDesk = useIsDesk();
  return (
    <PushedPage
      {...page}
      floating={!isDesk && <ActionButton {...add} />}
      actions={
        <>
          {actions}
          {isDesk && <ActionButton kind="secondary" {...add} />}
        </>
      }
    />
  );
}
