import type { ComponentType } from "react";
import type { Credentials } from "../../../domain/schemas/auth";

// Empty in a release. The demo's build resolves this file to extras.demo.ts.

export const BelowSignIn: ComponentType<{ onChoose: (credentials: Credentials) => void }> = () =>
  null;

export const BelowSettings: ComponentType = () => null;
