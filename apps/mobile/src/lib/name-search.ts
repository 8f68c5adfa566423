import { foldTerm, foldText } from "@issue-client/core/text/fold";

/** Tells which names hold the typed text, whatever their case and accents. */
export function nameSearch(typed: string): (name: string) => boolean {
  const wanted = foldTerm(typed);
  return (name) => wanted === "" || foldText(name).includes(wanted);
}
