import { Fragment, type ReactNode } from "react";
import { useSignIn } from "../../store/session/signIn";

/** Keyed by the person, so that no state of a screen carries over to whoever signs in next. */
export function SignedInOnly({ children }: { children: ReactNode }): ReactNode {
  const personId = useSignIn(state => state.current?.userSession.personId);
  return personId ? <Fragment key={personId}>{children}</Fragment> : null;
}
