import { z } from "zod";
import { typedEmailSchema, newPasswordSchema, typedPasswordSchema, userSchema } from "./people";

export const credentialsSchema = z.strictObject({
  email: typedEmailSchema,
  password: typedPasswordSchema,
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const refreshSchema = z.strictObject({ refreshToken: z.string().max(500) });

export const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});
export type Session = z.infer<typeof sessionSchema>;

/** What the sign-in screen may offer on this server. */
export const signInOptionsSchema = z.object({ resetByEmail: z.boolean() });
export type SignInOptions = z.infer<typeof signInOptionsSchema>;

export const forgotSchema = credentialsSchema.pick({ email: true });

export const resetSchema = z.strictObject({
  token: z.string().trim().max(500),
  password: newPasswordSchema,
});
export type PasswordReset = z.infer<typeof resetSchema>;

export const resetLinkSchema = resetSchema.pick({ token: true });

/** The account whose password a reset link would set. */
export const resetAccountSchema = userSchema.pick({ email: true, displayName: true });
export type ResetAccount = z.infer<typeof resetAccountSchema>;

export const passwordChangeSchema = z.strictObject({
  currentPassword: typedPasswordSchema,
  password: newPasswordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
