import { type Href, router, useSegments, useUnstableGlobalHref } from "expo-router";
import { useEffect, useRef } from "react";
import { useSignIn } from "../store/session/signIn";

export function isOpenToVisitors(routeName: string): boolean {
  return routeName.startsWith("(auth)");
}

export function startOverAt(href: string): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace(href as Href);
}

/** Sends a visitor to the sign-in screen, and from there on to the link that they had opened. */
export function useSignInRouting(): void {
  const ready = useSignIn(state => state.ready);
  const signedIn = useSignIn(state => state.current !== null);
  const route = useSegments().join("/");
  const href = useUnstableGlobalHref();
  const wanted = useRef("/");
  const wasSignedIn = useRef(false);

  useEffect(() => {
    if (!ready) return;
    if (signedIn) {
      wasSignedIn.current = true;
      if (route === "(auth)/sign-in") startOverAt(wanted.current);
    } else if (isOpenToVisitors(route)) {
      wasSignedIn.current = false;
    } else {
      // The next person must not be taken to the page that the last one had open.
      wanted.current = wasSignedIn.current ? "/" : href;
      startOverAt("/sign-in");
    }
  }, [ready, signedIn, route, href]);
}
