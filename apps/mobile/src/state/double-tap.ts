import { observable } from "@legendapp/state";

export interface Tap {
  x: number;
  y: number;
  /** When the finger came down, by the event's own clock. */
  time: number;
}

/** From the start of one tap to the start of the next. */
const DOUBLE_TAP_MS = 450;
/** How long after the screen changed a second tap may still come. */
const SHIELD_MS = 350;
/** How far from the first tap a second one may land, in points. */
export const REACH = 28;

/** The tap whose place is covered just now. */
export const shielded$ = observable<Tap | null>(null);
let last: (Tap & { changedScreen: boolean }) | undefined;
let timer: ReturnType<typeof setTimeout> | undefined;

/** Call it when a screen or sheet comes or goes: what is now under the finger was not aimed at. */
export function ignoreSecondTap(): void {
  if (!last || last.changedScreen) return;
  last.changedScreen = true;
  shielded$.set({ x: last.x, y: last.y, time: last.time });
  clearTimeout(timer);
  timer = setTimeout(() => shielded$.set(null), SHIELD_MS);
}

/** Takes note of a tap, and tells whether it repeats one that changed the screen. */
export function isSecondTap(tap: Tap): boolean {
  const first = last;
  last = { ...tap, changedScreen: false };
  return !!first?.changedScreen && tap.time - first.time < DOUBLE_TAP_MS && isNear(tap, first);
}

const isNear = (a: Tap, b: Tap) => Math.abs(a.x - b.x) <= REACH && Math.abs(a.y - b.y) <= REACH;
