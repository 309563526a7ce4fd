import { focusManager } from "@tanstack/react-query";
import {
  type ReactElement,
  type ReactNode,
  createContext,
  useContext,
  useDeferredValue,
  useEffect,
} from "react";
import { create } from "zustand";
import { type Calendar, calendarAt } from "../../domain/calendar";
import { clock } from "../lib/clock";

const MINUTE_MS = 60_000;

const useTicks = create<Calendar>(() => calendarAt(clock.now()));

export function tickClock(): void {
  useTicks.setState(calendarAt(clock.now()));
}

/** Ticks just after each whole minute, on waking, and when the clock is corrected. Returns how to stop. */
function runClock(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function tickAndWait(): void {
    tickClock();
    clearTimeout(timer);
    timer = setTimeout(tickAndWait, MINUTE_MS + 1 - (clock.now() % MINUTE_MS));
  }
  tickAndWait();
  const stopWaking = focusManager.subscribe(tickAndWait);
  const stopFollowing = clock.subscribe(tickAndWait);
  return () => {
    stopWaking();
    stopFollowing();
    clearTimeout(timer);
  };
}

const ShownTime = createContext(useTicks.getState());

/** A tick redraws every row, so it is deferred, and gives way to a tap. */
export function RunningClock({ children }: { children: ReactNode }): ReactElement {
  useEffect(() => runClock(), []);
  return <ShownTime value={useDeferredValue(useTicks())}>{children}</ShownTime>;
}

/** This moment and the device's midnights around it. It moves each minute and when a task falls due. */
export function useCalendar(): Calendar {
  return useContext(ShownTime);
}

/** `useCalendar().now`, in epoch milliseconds. */
export function useCurrentTime(): number {
  return useCalendar().now;
}
