import { observable, type Observable, type ObservableReadable } from "@legendapp/state";
import type { z } from "zod";

import { parseJson } from "../json";
import type { SmallStore } from "./storage";

/** One JSON value under one key. */
export interface Persisted<Value> {
  readonly value$: ObservableReadable<Value>;
  /** A selector that calls it follows the value. */
  get(): Value;
  /** Stores first, so that a refused write throws and changes nothing. */
  set(value: Value): void;
}

export function persisted<Value>(
  store: SmallStore,
  key: string,
  schema: z.ZodType<Value>,
  initial: Value,
): Persisted<Value> {
  let current = readJson(store, key, schema) ?? initial;
  const value$ = observable(current) as Observable<Value> & { set(value: Value): void };
  return {
    value$: value$ as ObservableReadable<Value>,
    get() {
      value$.get();
      return current;
    },
    set(value) {
      store.set(key, JSON.stringify(value));
      current = value;
      value$.set(value);
    },
  };
}

/** Undefined when the key is missing or its value is damaged. */
export function readJson<Value>(
  store: SmallStore,
  key: string,
  schema: z.ZodType<Value>,
): Value | undefined {
  return parseJson(store.get(key), schema);
}
