import { createStandIn, type StandIn, type StandInOptions } from "@issue-client/stand-in/stand-in";

import { untilAborted } from "./abort";
import { createApi } from "./api";
import { demoGitHub } from "./demo";

export interface InMemoryBackend {
  /** The origin; the routes lie under `/api`. */
  baseUrl: string;
  fetch(url: string | URL, init?: RequestInit): Promise<Response>;
  standIn: StandIn;
}

const BASE_URL = "http://127.0.0.1:8787";

/** The real routes over a fresh stand-in, with no socket. It runs wherever `Request` exists. */
export function createInMemoryBackend(options: StandInOptions = {}): InMemoryBackend {
  const standIn = createStandIn(options);
  const settings = demoGitHub(standIn, BASE_URL, options.clock);
  const api = createApi(() => settings);
  return {
    baseUrl: BASE_URL,
    standIn,
    async fetch(url, init = {}) {
      const request = new Request(url, init);
      request.signal.throwIfAborted();
      return untilAborted(Promise.resolve(api.fetch(request)), request.signal);
    },
  };
}
