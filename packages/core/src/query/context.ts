import type { NameCount } from "../cache/cache";
import type { Session } from "../session/client";
import type { NameField } from "./filter";

export interface KnownName extends NameCount {
  lowerCase: string;
}

/** What the meaning of a query depends on. */
export interface QueryContext {
  login: string;
  /** Epoch milliseconds. */
  now: number;
  /** The viewer's teams, each as `ORG/TEAM`. */
  teams(): string[];
  /** Most used first. */
  names(field: NameField): KnownName[];
  fieldNames(): string[];
}

export type QuerySession = Pick<Session, "account" | "cache" | "clock" | "directory">;

const knownNames = new WeakMap<NameCount[], KnownName[]>();

/** Reads names from the cache, so it needs `cache.ready`. */
export function queryContext({ account, cache, clock, directory }: QuerySession): QueryContext {
  return {
    login: account.login,
    now: clock.now(),
    teams: () => directory.teams(),
    fieldNames: () => cache.fieldNames(),
    names(field) {
      const names = cache.names(field);
      const known =
        knownNames.get(names) ?? names.map((it) => ({ ...it, lowerCase: it.name.toLowerCase() }));
      knownNames.set(names, known);
      return known;
    },
  };
}
