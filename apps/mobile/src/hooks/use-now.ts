import { MINUTE } from "@issue-client/core/scheduling/clock";
import { observable } from "@legendapp/state";
import { useSelector } from "@legendapp/state/react";

const now$ = observable(Date.now());

/** The time for "3m ago" texts, which all move on one shared timer. */
export function useNow(): number {
  return useSelector(now$);
}

/** Moves that time on, at once and from then on. Returns what stops it. */
export function keepTime(): () => void {
  const advance = () => now$.set(Date.now());
  advance();
  const timer = setInterval(advance, MINUTE / 2);
  return () => clearInterval(timer);
}
