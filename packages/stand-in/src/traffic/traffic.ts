import { Random } from "../generate/random";
import type { State } from "../state";

export interface Call {
  method: string;
  /** Without the `/demo/api` before it, as in `/repositories/1/issues`. */
  path: string;
  query: Record<string, string>;
}

export interface LoggedCall extends Call {
  at: number;
  /** Null until the caller has a reply, which may be never. */
  status: number | null;
}

/** A string or pattern is looked for in `METHOD path?query`. */
export type CallMatch = string | RegExp | ((call: Call) => boolean);

export interface FaultOptions {
  /** Every call, unless given. */
  match?: CallMatch;
  /** Until cleared, unless given. */
  times?: number;
  /** Matching calls to let through first. */
  skip?: number;
  /** The part of the matching calls that it hits, from 0 to 1, drawn by `seed`. */
  share?: number;
  seed?: number;
}

/** Stands between a call and its answer; `proceed` lets the call take effect. */
export type Interceptor = (
  proceed: () => Promise<Response>,
  context: { call: Call; cleared: Promise<void> },
) => Promise<Response>;

interface Fault extends Required<Omit<FaultOptions, "seed">> {
  random: Random;
  interceptor: Interceptor;
  cleared: Promise<void>;
  release(): void;
}

/** Keeps a long-running demo's memory flat. */
const LOG_LIMIT = 20_000;

export function matches(match: CallMatch, call: Call): boolean {
  if (typeof match === "function") return match(call);
  const query = new URLSearchParams(call.query).toString();
  const line = `${call.method} ${call.path}${query && `?${query}`}`;
  return typeof match === "string" ? line.includes(match) : line.search(match) >= 0;
}

/** The network between the backend and GitHub: its delay, its faults and a log of what crossed. */
export class Traffic {
  log: LoggedCall[] = [];
  peakConcurrency = 0;
  private readonly faults = new Set<Fault>();

  constructor(private readonly state: State) {}

  intercept(options: FaultOptions, interceptor: Interceptor) {
    const { match = "", times = Infinity, skip = 0, share = 1, seed = 1 } = options;
    let release = () => {};
    const cleared = new Promise<void>((resolve) => (release = resolve));
    const fault = {
      match,
      times,
      skip,
      share,
      random: new Random(seed),
      interceptor,
      cleared,
      release,
    };
    this.faults.add(fault);
    return () => {
      this.faults.delete(fault);
      release();
    };
  }

  clearFaults(): void {
    for (const fault of this.faults) fault.release();
    this.faults.clear();
  }

  async carry(request: Request, answer: () => Promise<Response>): Promise<Response> {
    const { clock, limits } = this.state;
    const { signal } = request;
    const url = new URL(request.url);
    const call: LoggedCall = {
      method: request.method,
      path: url.pathname.replace(/^\/demo\/\w+/, ""),
      query: Object.fromEntries(url.searchParams),
      at: clock.now(),
      status: null,
    };
    if (signal.aborted) throw signal.reason;
    if (this.log.push(call) > LOG_LIMIT) this.log.splice(0, LOG_LIMIT / 2);
    this.peakConcurrency = Math.max(this.peakConcurrency, ++limits.inFlight);
    let abandon = () => {};
    try {
      const response = await new Promise<Response>((resolve, reject) => {
        abandon = () => reject(signal.reason);
        signal.addEventListener("abort", abandon);
        this.deliver(call, signal, answer).then(resolve, reject);
      });
      call.status = response.status;
      return response;
    } finally {
      signal.removeEventListener("abort", abandon);
      limits.inFlight--;
    }
  }

  private deliver(call: Call, signal: AbortSignal, answer: () => Promise<Response>) {
    const fault = this.faultFor(call);
    if (!fault) return this.delayed(answer);
    // A held call that its sender gave up on must not take effect once it is released.
    const proceed = () => (signal.aborted ? Promise.reject(signal.reason) : answer());
    return this.delayed(() => fault.interceptor(proceed, { call, cleared: fault.cleared }));
  }

  /** The call arrives halfway, so the work of answering it is part of the latency and not on top. */
  private async delayed(answer: () => Promise<Response>): Promise<Response> {
    const { clock, settings } = this.state;
    if (settings.latency === 0) return answer();
    const wait = (ms: number) => new Promise<void>((done) => clock.after(ms, done));
    const replyDue = wait(settings.latency);
    return wait(settings.latency / 2)
      .then(answer)
      .finally(() => replyDue);
  }

  private faultFor(call: Call): Fault | undefined {
    for (const fault of this.faults) {
      if (fault.times <= 0 || !matches(fault.match, call) || fault.skip-- > 0) continue;
      if (!fault.random.chance(fault.share)) continue;
      fault.times--;
      return fault;
    }
    return undefined;
  }
}
