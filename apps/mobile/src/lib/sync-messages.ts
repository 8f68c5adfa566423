import { clockTime } from "./format";

export const OFFLINE_MESSAGE = "Offline – showing cached data";

export function pausedMessage(until: number): string {
  return `Sync paused until ${clockTime(until)}`;
}
