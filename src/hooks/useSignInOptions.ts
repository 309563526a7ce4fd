import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import type { SignInOptions } from "../../domain/schemas/auth";
import { authCalls } from "../api/auth";
import { callSignedOut } from "../api/server";

/** What this server offers to someone who is not signed in. */
export function useSignInOptions(): UseQueryResult<SignInOptions> {
  return useQuery({
    queryKey: ["visitor", "sign-in options"],
    queryFn: () => callSignedOut(authCalls.options()),
  });
}
