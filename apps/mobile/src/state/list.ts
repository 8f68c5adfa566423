import { homeListOf, type List } from "@issue-client/core/list-results/lists";
import { createContext, use } from "react";

import { useSession } from "./session";

export const ListContext = createContext<List | null>(null);

/** The list that a component is part of. Outside any, that is the home list. */
export function useList(): List {
  const session = useSession();
  return use(ListContext) ?? homeListOf(session);
}
