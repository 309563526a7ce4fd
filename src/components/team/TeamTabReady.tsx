import { router, usePathname } from "expo-router";
import { useEffect, useRef } from "react";
import { useHeld } from "../../hooks/useHeld";
import { ALWAYS_HELD } from "../../store/cache/alwaysHeld";

const GLANCE_MS = 1000;

/** Makes the Team tab open at once, by drawing it out of sight while the Dashboard is being read. */
export function TeamTabReady(): null {
  const loaded = useHeld(ALWAYS_HELD.overview) !== undefined;
  const onDashboard = usePathname() === "/";
  const drawn = useRef(false);

  useEffect(() => {
    if (!loaded || !onDashboard || drawn.current) return;
    const timer = setTimeout(() => {
      drawn.current = true;
      router.prefetch("/team");
    }, GLANCE_MS);
    return () => clearTimeout(timer);
  }, [loaded, onDashboard]);

  return null;
}
