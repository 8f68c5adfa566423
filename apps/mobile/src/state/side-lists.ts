import { homeListOf, openSideList, type List } from "@issue-client/core/list-results/lists";
import { useRoute } from "expo-router";
import { useNavigationState } from "expo-router/react-navigation";
import { useEffect, useState } from "react";

import { useSession } from "./session";

/** The lists that stand in the navigation stack above the home list, by the key of their route. */
const sideLists = new Map<string, List>();

/** Opens a list for the calling screen, where the threads that are opened from it can find it. */
export function useSideList(query: string): List {
  const session = useSession();
  const { key } = useRoute();
  const [list] = useState(() => openSideList(session, query));
  useEffect(() => {
    sideLists.set(key, list);
    return () => void sideLists.delete(key);
  }, [key, list]);
  return list;
}

/** The nearest list under the calling screen. */
export function useListBeneath(): List {
  const session = useSession();
  const { key } = useRoute();
  const nearest = useNavigationState(({ routes }) => {
    const keys = routes.map((route) => route.key);
    return keys.slice(0, keys.indexOf(key)).findLast((it) => sideLists.has(it));
  });
  const [list] = useState(() => sideLists.get(nearest ?? "") ?? homeListOf(session));
  return list;
}
