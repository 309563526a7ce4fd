import type {
  Credentials,
  PasswordChange,
  PasswordReset,
  ResetAccount,
  Session,
  SignInOptions,
} from "../../domain/schemas/auth";
import type { Call } from "./call";

export const authCalls = {
  health: (): Call => ({ path: "/health" }),
  options: (): Call<SignInOptions> => ({ path: "/auth/options" }),
  signIn: (body: Credentials): Call<Session> => ({ method: "POST", path: "/auth/login", body }),
  refresh: (refreshToken: string): Call<Session> => ({
    method: "POST",
    path: "/auth/refresh",
    body: { refreshToken },
  }),
  signOut: (refreshToken: string): Call => ({
    method: "POST",
    path: "/auth/logout",
    body: { refreshToken },
  }),
  mailResetLink: (body: { email: string }): Call => ({
    method: "POST",
    path: "/auth/forgot",
    body,
  }),
  checkResetLink: (token: string): Call<ResetAccount> => ({
    method: "POST",
    path: "/auth/reset/check",
    body: { token },
  }),
  resetPassword: (body: PasswordReset): Call => ({ method: "POST", path: "/auth/reset", body }),
  changePassword: (body: PasswordChange): Call => ({ method: "POST", path: "/me/password", body }),
};
