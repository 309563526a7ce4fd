import { type ReactNode, useEffect } from "react";
import { useKeptInSync } from "../../hooks/useKeptInSync";
import { usePhoneAlerts } from "../../hooks/usePhoneAlerts";
import { declineQuestion } from "../ui/dialogs";

export function SessionWatch(): ReactNode {
  useKeptInSync();
  usePhoneAlerts();
  // A question left open would show this person's work to the next, who could answer it for them.
  useEffect(() => declineQuestion, []);
  return null;
}
