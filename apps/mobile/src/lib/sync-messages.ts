import { clockTime } from "./format";

export function pausedMessage(until: number): string {
  return `Sync paused until ${clockTime(until)}`;
}
