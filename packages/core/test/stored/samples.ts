import { createHarness } from "../support/harness";

const never = () => new Promise(() => {});

export const OFFLINE = { fetch: never, secrets: { read: never, write: never, clear: never } };

/** A device that holds a stored sample. The app has not been launched on it yet. */
export async function deviceWith(sample, options?) {
  const app = createHarness(options);
  await app.clock.settle();
  for (const { instance, key, text, base64 } of sample) {
    const value = text ?? Uint8Array.from(Buffer.from(base64, "base64")).buffer;
    await app.device.storage.bulk(instance).write([[key, value]]);
  }
  return app;
}

/** Nothing has been awaited since the launch, and no call is ever answered. */
export async function launchedWith(sample, options?) {
  const app = await deviceWith(sample, options);
  app.restart(OFFLINE);
  return app;
}
