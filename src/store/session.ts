import { create } from "zustand";
import { ACCOUNT_DISABLED_MESSAGE, ErrorCode } from "../../domain/errors";
import type { Credentials, Session } from "../../domain/schemas/auth";
import type { User } from "../../domain/schemas/people";
import { callSignedOut } from "../api/server";
import type { ServerError } from "../api/serverError";
import { reportCrashesAs } from "../lib/crashReports";
import { vault } from "../lib/vault";
import { type Shift, startShift, warnOfStorage } from "./shift";
import { clearToasts } from "./toasts";

const UNREADABLE = "This device could not read its saved work. Restart the app and try again.";

interface SignInState {
  /** False until the saved sign-in, with its outbox and cache, has been read. */
  ready: boolean;
  current: { session: Session; shift: Shift } | null;
  /** Why the last person was signed out without asking to be, for the sign-in screen to show. */
  notice: string | null;
}

export const useSignIn = create<SignInState>(() => ({ ready: false, current: null, notice: null }));

/** The latest start or end of a shift. The next start waits for it. */
let handover: Promise<void> = Promise.resolve();

function remember(session: Session, shift: Shift): void {
  useSignIn.setState({ ready: true, current: { session, shift }, notice: null });
  reportCrashesAs(session.user);
  try {
    vault.write(JSON.stringify(session));
  } catch {
    warnOfStorage();
  }
}

function leave(notice: string | null): Promise<void> {
  const { current } = useSignIn.getState();
  if (!current) return handover;
  useSignIn.setState({ current: null, notice });
  reportCrashesAs(null);
  clearToasts();
  handover = current.shift.end().finally(vault.clear).catch(warnOfStorage);
  return handover;
}

function leaveRefused({ code }: ServerError): void {
  void leave(
    code === ErrorCode.AccountDisabled
      ? ACCOUNT_DISABLED_MESSAGE
      : "Your sign-in has ended. Sign in again to carry on."
  );
}

function begin(session: Session): Promise<void> {
  const starting = handover.then(async () => {
    // A double tap on "Sign in" must not start two shifts.
    if (useSignIn.getState().current) return;
    const shift: Shift = await startShift(session, {
      onRenewed: renewed => remember(renewed, shift),
      onRefused: leaveRefused,
    });
    remember(session, shift);
  });
  handover = starting.catch(() => {});
  return starting;
}

/** Picks up the saved sign-in without asking the server, so that it works offline. */
export async function restoreSignIn(): Promise<void> {
  if (useSignIn.getState().ready) return;
  try {
    const saved = vault.read();
    if (saved) await begin(JSON.parse(saved) as Session);
  } catch {
    useSignIn.setState({ notice: UNREADABLE });
  }
  useSignIn.setState({ ready: true });
}

/** Throws a ServerError if it fails. On success the root layout moves on from the sign-in screen. */
export async function signIn(credentials: Credentials): Promise<void> {
  useSignIn.setState({ notice: null });
  const login = { method: "POST", path: "/auth/login", body: credentials } as const;
  const session = await callSignedOut<Session>(login);
  await begin(session).catch(() => Promise.reject(new Error(UNREADABLE)));
}

/** Works offline too. Warn first if `useWaitingCount` is above zero: those edits stay behind. */
export async function signOut(): Promise<void> {
  const { current } = useSignIn.getState();
  if (!current) return;
  await leave(null);
  const body = { refreshToken: current.shift.server.session().refreshToken };
  // The tokens have left this device, so there is nothing more to do if the server is out of reach.
  callSignedOut({ method: "POST", path: "/auth/logout", body }).catch(() => {});
}

/** Takes the server's newer copy of the signed-in person, such as the answer to PATCH /me. */
export function replaceViewer(user: User): void {
  const { current } = useSignIn.getState();
  if (current?.session.user.id !== user.id) return;
  if (JSON.stringify(current.session.user) === JSON.stringify(user)) return;
  remember({ ...current.session, user }, current.shift);
}

function useSignedIn<Part>(pick: (current: NonNullable<SignInState["current"]>) => Part): Part {
  const part = useSignIn(({ current }) => current && pick(current));
  if (part === null) throw new Error("Only screens outside the (auth) group have a viewer");
  return part;
}

/** The signed-in person. Every screen outside the (auth) group has one. */
export function useViewer(): User {
  return useSignedIn(({ session }) => session.user);
}

/** `server.call` for writes that need a connection, `cache.refresh` after them, and `outbox`. */
export function useShift(): Shift {
  return useSignedIn(({ shift }) => shift);
}

/** For an image's Authorization header. It changes whenever the sign-in is refreshed. */
export function useAccessToken(): string {
  return useSignedIn(({ session }) => session.accessToken);
}
