import type { ReactElement } from "react";
import { SignInPage } from "../../src/components/signIn/SignInPage";

export default function SignInRoute(): ReactElement {
  return <SignInPage />;
}
