import type { State } from "../state";
import type { Resource } from "./limits";
import { type Call, type CallMatch, type FaultOptions, matches, type Traffic } from "./traffic";

interface Failure extends FaultOptions {
  /** 500 unless given. */
  status?: number;
  message?: string;
  headers?: Record<string, string>;
}

interface QuotaOptions {
  resource?: Resource;
  /** Milliseconds until the quota is full again. */
  resetIn?: number;
  login?: string;
}

const networkError = () => new TypeError("fetch failed");

/** Each fault returns the function that clears it. */
export function trafficControls({ limits, world }: State, traffic: Traffic) {
  const fail = ({ status = 500, message = "Server Error", headers, ...options }: Failure = {}) =>
    traffic.intercept(options, async () => {
      const init = { status, headers: { "content-type": "application/json", ...headers } };
      return new Response(JSON.stringify({ message, status: `${status}` }), init);
    });

  return {
    fail,
    /** Pages answer 502 until they are asked for with at most `size` items. */
    failPagesOver: (size: number, { match = "", ...options }: FaultOptions = {}) =>
      fail({
        ...options,
        status: 502,
        match: (call) => Number(call.query.per_page) > size && matches(match, call),
      }),
    /** The API refuses a token that is valid. */
    refuseToken: ({ match = "", ...options }: FaultOptions = {}) =>
      fail({
        ...options,
        status: 401,
        message: "Bad credentials",
        match: (call) => !/^\/(login|api|applications)\//.test(call.path) && matches(match, call),
      }),
    /** The call never arrives. */
    disconnect: (options: FaultOptions = {}) =>
      traffic.intercept(options, () => Promise.reject(networkError())),
    /** The call waits until its sender aborts it, or goes ahead once the fault is cleared. */
    hang: (options: FaultOptions = {}) =>
      traffic.intercept(options, (proceed, { cleared }) => cleared.then(proceed)),
    /** The call takes effect, and then the connection breaks or, with `hang`, falls silent. */
    loseReply: ({ hang = false, ...options }: FaultOptions & { hang?: boolean } = {}) =>
      traffic.intercept(options, async (proceed, { cleared }) => {
        await proceed();
        if (hang) await cleared;
        throw networkError();
      }),
    /** Runs just before a call is answered, for changing the world between two pages. */
    before: (options: FaultOptions, task: (call: Call) => unknown) =>
      traffic.intercept(options, async (proceed, { call }) => {
        await task(call);
        return proceed();
      }),
    clearFaults: () => traffic.clearFaults(),

    setQuota(remaining: number, { resource = "core", resetIn, login }: QuotaOptions = {}) {
      limits.setRemaining(login ?? world.viewer, resource, remaining, resetIn);
    },
    requests: (match: CallMatch = "") => traffic.log.filter((call) => matches(match, call)),
    quotaSpent: (resource: Resource = "core") => limits.spent[resource],
    peakConcurrency: () => traffic.peakConcurrency,
    /** Starts the three readings above afresh. */
    resetLog() {
      traffic.log = [];
      traffic.peakConcurrency = 0;
      limits.spent = { core: 0, graphql: 0 };
    },
  };
}
