import { useEffect, useState } from "react";
import type { ResetAccount } from "../../domain/schemas/auth";
import { authCalls } from "../api/auth";
import { callSignedOut } from "../api/server";
import { ServerError } from "../api/serverError";

interface ResetLink {
  account?: ResetAccount;
  /** Why the link cannot be used. */
  fault?: string;
}

/** Empty until the server has answered. If it cannot be reached, saving the password will say so. */
export function useResetLink(token: string): ResetLink {
  const [link, setLink] = useState<ResetLink & { token: string }>();
  useEffect(() => {
    callSignedOut(authCalls.checkResetLink(token)).then(
      account => setLink({ token, account }),
      (error: unknown) =>
        setLink({ token, fault: error instanceof ServerError ? error.fields.token : undefined })
    );
  }, [token]);
  return link?.token === token ? link : {};
}
