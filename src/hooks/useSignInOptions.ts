import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import type { SignInOptions } from "../../domain/schemas/auth";
import { callSignedOut } from "../api/server";

/** What this server offers to someone who is not signed in. */
export function useSignInOptions(): UseQueryResult<SignInOptions> {
  return useQuery({
    queryKey: ["visitor", "/auth/options"],
    queryFn: () => callSignedOut<SignInOptions>({ path: "/auth/options" }),
  });
}
