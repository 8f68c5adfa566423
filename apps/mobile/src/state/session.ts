import type { Session } from "@issue-client/core/session/client";
import { createContext, use } from "react";

export const SessionContext = createContext<Session | null>(null);

/** Every route renders under a session, and remounts when it is replaced. */
export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error("This screen needs a signed-in account.");
  return session;
}
