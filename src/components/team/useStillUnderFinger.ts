import { startTransition, useEffect, useState } from "react";

const LINGER_MS = 2500;

/** Keeps a value as it was at a touch, until the hand has had time to leave the screen. */
export function useStillUnderFinger<Value>(value: Value): [shown: Value, onTouch: () => void] {
  const [held, setHeld] = useState<{ value: Value }>();
  useEffect(() => {
    if (!held) return;
    const timer = setTimeout(() => startTransition(() => setHeld(undefined)), LINGER_MS);
    return () => clearTimeout(timer);
  }, [held]);

  const shown = held ? held.value : value;
  return [shown, () => startTransition(() => setHeld({ value: shown }))];
}
