import { HOUR, MINUTE } from "../../time";

export type Ago = (amount: number, unit: "min" | "h") => number;

export function agoFrom(now: number): Ago {
  return (amount, unit) => now - amount * (unit === "h" ? HOUR : MINUTE);
}
