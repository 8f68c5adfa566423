import { SECOND } from "@issue-client/core/scheduling/clock";
import type { IssueEvent } from "@issue-client/core/contract/issue";
import type { ThreadRow } from "@issue-client/core/thread/rows";
import { steadyEvents } from "@issue-client/core/thread/steady-events";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { useSession } from "@/state/session";

/** Events that come this soon after opening or refreshing show at once: reading has not begun. */
const GRACE = SECOND;

/** Events that come late wait, if they would land among the rows in view, until those scroll away. */
export function useSteadyEvents(latest: IssueEvent[]) {
  const { clock } = useSession();
  const [events, setEvents] = useState(latest);
  const [askedAt, setAskedAt] = useState(clock.now);
  const inView = useRef<ThreadRow[]>([]);

  function catchUp() {
    const held = clock.now() - askedAt < GRACE ? [] : inView.current;
    setEvents((shown) => steadyEvents(latest, shown, held));
  }
  const onNews = useEffectEvent(catchUp);
  useEffect(() => onNews(), [latest, askedAt]);

  return {
    events,
    showAll: () => setAskedAt(clock.now()),
    onView(rows: ThreadRow[]) {
      inView.current = rows;
      if (events !== latest) catchUp();
    },
  };
}
