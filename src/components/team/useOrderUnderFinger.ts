import { startTransition, useEffect, useMemo, useState } from "react";

const LINGER_MS = 2000;

/**
 * Keeps rows in the order that they had at a touch, until the hand has had time to leave the
 * screen. Their figures stay live. A list of another `name`, such as another sort, is not held.
 */
export function useOrderUnderFinger<Row extends { id: string }>(
  rows: Row[] | undefined,
  name: string
): [shown: Row[] | undefined, onTouch: () => void] {
  const [held, setHeld] = useState<{ name: string; places: Map<string, number> }>();
  useEffect(() => {
    if (!held) return;
    const timer = setTimeout(() => startTransition(() => setHeld(undefined)), LINGER_MS);
    return () => clearTimeout(timer);
  }, [held]);

  const shown = useMemo(() => {
    if (!rows || held?.name !== name) return rows;
    const placeOf = ({ id }: Row): number => held.places.get(id) ?? held.places.size;
    return [...rows].sort((a, b) => placeOf(a) - placeOf(b));
  }, [rows, held, name]);

  function hold(): void {
    const places = new Map(shown?.map(({ id }, at) => [id, at]));
    startTransition(() => setHeld({ name, places }));
  }
  return [shown, hold];
}
