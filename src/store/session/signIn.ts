import { create } from "zustand";
import { ACCOUNT_DISABLED_MESSAGE, ErrorCode } from "../../../domain/errors";
import type { Credentials, Session } from "../../../domain/schemas/auth";
import type { User } from "../../../domain/schemas/people";
import { authCalls } from "../../api/auth";
import { callSignedOut } from "../../api/server";
import type { ServerError } from "../../api/serverError";
import { reportCrashesAs } from "../../lib/crashReports";
import { restoreDevice } from "../../lib/device";
import { restoreServerAddress, serverAddress } from "../../lib/serverAddress";
import { tokenStore } from "../../lib/tokenStore";
import { queueSignOut } from "./signOuts";
import { type UserSession, startUserSession, warnOfStorage } from "./userSession";
import { clearToasts } from "../toasts";

const UNREADABLE = "This device could not read its saved work. Restart the app and try again.";

interface SignInState {
  /** False until the saved sign-in, with its outbox and cache, has been read. */
  ready: boolean;
  current: { session: Session; userSession: UserSession } | null;
  /** Why the last person was signed out without asking to be, for the sign-in screen to show. */
  notice: string | null;
}

export const useSignIn = create<SignInState>(() => ({ ready: false, current: null, notice: null }));

/** The latest start or end of a user session. The next start waits for it. */
let handover: Promise<void> = Promise.resolve();

function remember(session: Session, userSession: UserSession): void {
  useSignIn.setState({ ready: true, current: { session, userSession }, notice: null });
  reportCrashesAs(session.user);
  userSession.pushes.setViewer(session.user);
  try {
    tokenStore.write(JSON.stringify(session));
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
  handover = current.userSession.end().finally(tokenStore.clear).catch(warnOfStorage);
  return handover;
}

function leaveRefused({ code }: ServerError): void {
  void leave(
    code === ErrorCode.AccountDisabled
      ? ACCOUNT_DISABLED_MESSAGE
      : "Your sign-in has ended. Sign in again to carry on."
  );
}

/** Runs once the last user session has ended, unless another has begun, as after a double tap. */
export function whileSignedOut(work: () => Promise<void>): Promise<void> {
  const working = handover.then(() => (useSignIn.getState().current ? undefined : work()));
  handover = working.catch(() => {});
  return working;
}

function begin(session: Session, issuer: string | null): Promise<void> {
  return whileSignedOut(async () => {
    // The address was changed while the answer was on its way, so these tokens are not for it.
    if (serverAddress() !== issuer) return;
    const userSession: UserSession = await startUserSession(session, {
      onRenewed: renewed => remember(renewed, userSession),
      onRefused: leaveRefused,
    });
    remember(session, userSession);
  });
}

/** Picks up the saved sign-in without asking the server, so that it works offline. */
export async function restoreSignIn(): Promise<void> {
  if (useSignIn.getState().ready) return;
  try {
    restoreServerAddress();
    await restoreDevice();
    const saved = tokenStore.read();
    if (saved) await begin(JSON.parse(saved) as Session, serverAddress());
  } catch {
    useSignIn.setState({ notice: UNREADABLE });
  }
  useSignIn.setState({ ready: true });
}

/** Throws a ServerError if it fails. On success the root layout moves on from the sign-in screen. */
export async function signIn(credentials: Credentials): Promise<void> {
  useSignIn.setState({ notice: null });
  const issuer = serverAddress();
  const session = await callSignedOut(authCalls.signIn(credentials));
  await begin(session, issuer).catch(() => Promise.reject(new Error(UNREADABLE)));
}

/** Works offline too. Warn first if `useWaitingCount` is above zero: those edits stay behind. */
export async function signOut(): Promise<void> {
  const { current } = useSignIn.getState();
  if (!current) return;
  await leave(null);
  await queueSignOut(current.userSession.server.session().refreshToken).catch(warnOfStorage);
}

/** Takes the server's newer copy of the signed-in person, such as the answer to PATCH /me. */
export function replaceViewer(user: User): void {
  const { current } = useSignIn.getState();
  if (current?.session.user.id !== user.id) return;
  if (JSON.stringify(current.session.user) === JSON.stringify(user)) return;
  remember({ ...current.session, user }, current.userSession);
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
export function useUserSession(): UserSession {
  return useSignedIn(({ userSession }) => userSession);
}

/** For an image's Authorization header. It changes whenever the sign-in is refreshed. */
export function useAccessToken(): string {
  return useSignedIn(({ session }) => session.accessToken);
}
