import type { Session } from "./client";

/** Makes `open` run once for each session, so that all screens share what it returns. */
export function perSession<Value>(open: (session: Session) => Value): (session: Session) => Value {
  const opened = new WeakMap<Session, Value>();
  return (session) => {
    const value = opened.get(session) ?? open(session);
    opened.set(session, value);
    return value;
  };
}
