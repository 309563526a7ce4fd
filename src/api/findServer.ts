import { UNTRUSTED_CERTIFICATE, createCaller } from "./http";
import { isUnanswered } from "./serverError";

/** Throws unless one of our servers answers there. It sends nothing of anyone's. */
export async function findServer(address: string): Promise<void> {
  const call = createCaller(
    () => address,
    () => {}
  );
  const health = await call<{ ok?: boolean }>({ path: "/health" }).catch((failure: unknown) => {
    if (isUnanswered(failure) && failure.message === UNTRUSTED_CERTIFICATE) throw failure;
  });
  if (health?.ok) return;
  const advice = address.startsWith("http:")
    ? "Check it and the Wi-Fi. An installed app needs an https address."
    : "Check it and the Wi-Fi.";
  throw new Error(`No Team Tasks server answers at ${address}. ${advice}`);
}
