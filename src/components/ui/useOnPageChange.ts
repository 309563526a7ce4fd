import { useUnstableGlobalHref } from "expo-router";
import { useEffect, useEffectEvent, useRef } from "react";

/** For what floats over a page, which a browser's Back or a tapped push would otherwise leave behind. */
export function useOnPageChange(close: () => void): void {
  const href = useUnstableGlobalHref();
  const lastHref = useRef(href);
  const onChange = useEffectEvent(close);
  useEffect(() => {
    if (href !== lastHref.current) onChange();
    lastHref.current = href;
  }, [href]);
}
