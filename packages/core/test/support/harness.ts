import { createInMemoryBackend } from "@issue-client/server/in-memory";
import type { StandInOptions } from "@issue-client/stand-in/stand-in";

import { createHttpApi } from "../../src/api/http-api";
import { createHttpTransport } from "../../src/api/transport";
import type { Clock } from "../../src/scheduling/clock";
import type { Platform, Session } from "../../src/session/client";
import { createClient } from "../../src/session/create-client";
import { withToken } from "../../src/session/credentials";
import { createMemoryStorage } from "../../src/storage/memory-storage";
import { createManualClock, type ManualClock } from "./manual-clock";

export type Harness = ReturnType<typeof createHarness>;
type Options = StandInOptions & { clock?: ManualClock };

/** The in-memory `Api`: the HTTP one, wired in-process to the real routes and the stand-in. */
export function createInMemoryApi({ clock = createManualClock(), ...options }: Options = {}) {
  const { baseUrl, fetch, standIn } = createInMemoryBackend({ ...options, clock });
  const transport = createHttpTransport({ baseUrl, fetch, clock });
  const api = createHttpApi(withToken(transport, standIn.controls.issueToken().token));
  return { api, github: standIn.controls, clock };
}

const never = () => new Promise<never>(() => {});

/** A real client on a pretend phone, which talks to the real routes and the stand-in. */
export function createHarness({ clock = createManualClock(), ...options }: Options = {}) {
  const backend = createInMemoryBackend({ ...options, clock });
  const github = backend.standIn.controls;

  /** Tests set these as they please. */
  const device = {
    storage: createMemoryStorage(),
    secret: null as string | null,
    /** How far the device's clock is ahead of GitHub's. */
    clockError: 0,
    online: true,
    fetch: backend.fetch as Platform["fetch"],
    /** Every address that the app has asked for. */
    urls: [] as string[],
  };

  /** Once its storage is killed, an app's timers, requests and keychain stand still for ever. */
  function launch(overrides: Partial<Platform> = {}) {
    const { storage } = device;
    const whileAlive = async <Result>(work: () => Result | Promise<Result>) => {
      if (storage.killed) return never();
      const result = Promise.resolve().then(work);
      await Promise.allSettled([result]);
      return storage.killed ? never() : result;
    };
    const deviceClock: Clock = {
      now: () => clock.now() + device.clockError,
      after: (ms, task) => clock.after(ms, () => storage.killed || task()),
      yield: clock.yield,
    };
    return createClient({
      baseUrl: backend.baseUrl,
      storage,
      clock: deviceClock,
      fetch: (url, init) =>
        whileAlive(() => {
          device.urls.push(url);
          if (!device.online) throw new TypeError("Network request failed");
          return device.fetch(url, init);
        }),
      secrets: {
        read: () => whileAlive(() => device.secret),
        write: (secret) => whileAlive(() => void (device.secret = secret)),
        clear: () => whileAlive(() => void (device.secret = null)),
      },
      ...overrides,
    });
  }

  const app = {
    clock,
    backend,
    /** The stand-in's controls. */
    github,
    device,
    client: launch(),
    get session(): Session {
      const session = app.client.session();
      if (!session) throw new Error("Nobody is signed in");
      return session;
    },
    get cache() {
      return app.session.cache;
    },
    get state() {
      return app.session.sync.state$.peek();
    },

    /** Goes through the device flow. It does not sync. */
    async signIn(login?: string) {
      const signingIn = app.client.signIn();
      await clock.settle();
      while (app.client.signIn$.peek().step === "starting") await clock.advance(100);
      github.approve({ login });
      await clock.until(signingIn);
      await clock.until(app.cache.ready);
    },
    /** Pulls to refresh, and lets the chores that follow do all that needs no waiting. */
    async sync() {
      await clock.until(app.session.sync.run());
      await clock.settle();
    },
    /** Kills the app and launches it again. Nothing has been awaited when this returns. */
    restart(overrides?: Partial<Platform>) {
      device.storage = device.storage.restart();
      app.client = launch(overrides);
    },
    /** Airplane mode, of which the app is told. */
    setOnline(online: boolean) {
      device.online = online;
      app.client.session()?.sync.setConnected(online);
    },
  };
  return app;
}

/** A harness that is signed in and has synced once. */
export async function syncedHarness(options?: Options): Promise<Harness> {
  const app = createHarness(options);
  await app.signIn();
  await app.sync();
  return app;
}
