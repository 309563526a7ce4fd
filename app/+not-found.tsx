import { router } from "expo-router";
import type { ReactElement } from "react";
import { FormPage } from "../src/components/shell/pages";
import { ActionButton } from "../src/components/ui/buttons";
import { BlankState } from "../src/components/ui/states";

export default function NotFoundRoute(): ReactElement {
  return (
    <FormPage title="Page not found">
      <BlankState icon="compass" title="Nothing is here" message="The link may be mistyped or old.">
        <ActionButton label="Go to the Dashboard" onPress={() => router.replace("/")} />
      </BlankState>
    </FormPage>
  );
}
