import { useTextScale } from "./typeface";

/** Whether text is so large that things which stand side by side should stack instead. */
export function useLargeText(): boolean {
  return useTextScale() >= 1.25;
}
