import type { ReactElement } from "react";
import { ForgotPage } from "../../src/components/passwords/ForgotPage";

export default function ForgotRoute(): ReactElement {
  return <ForgotPage />;
}
