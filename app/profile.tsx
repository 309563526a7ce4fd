import type { ReactElement } from "react";
import { AccountLinks } from "../src/components/profile/AccountLinks";
import { AppearanceChoices } from "../src/components/profile/AppearanceChoices";
import { DeviceAlerts } from "../src/components/profile/DeviceAlerts";
import { IdentityCard } from "../src/components/profile/IdentityCard";
import { NotificationToggles } from "../src/components/profile/NotificationToggles";
import { SignOutButton } from "../src/components/profile/SignOutButton";
import { BelowSettings } from "../src/components/shell/extras";
import { FormPage } from "../src/components/shell/pages";

export default function ProfileRoute(): ReactElement {
  return (
    // Handhelds change hands at every shift, so signing out never needs a scroll.
    <FormPage title="Profile" footer={<SignOutButton />}>
      <IdentityCard />
      <AccountLinks />
      <NotificationToggles />
      <DeviceAlerts />
      <AppearanceChoices />
      <BelowSettings />
    </FormPage>
  );
}
