import { router, usePathname } from "expo-router";
import { useEffect, useRef } from "react";
import { useTeamOverview } from "../../hooks/useCounts";

const GLANCE_MS = 1000;

/**
 * Makes the Team tab open at once, offline too: keeps its figures loaded, and draws it out of sight
 * while its person is reading the Dashboard.
 */
export function TeamTabReady(): null {
  const loaded = useTeamOverview().data !== undefined;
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
