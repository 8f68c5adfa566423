import { expect, test } from "vitest";

import { pictureMemoryOf } from "../../src/markdown/picture-memory";
import { syncedHarness } from "../support/harness";

test("a picture's size outlasts a restart, and its address is not stored", async () => {
  const app = await syncedHarness({ repos: [{ name: "acme/tool", issues: 1 }] });
  const url = "https://raw.githubusercontent.com/acme/confidential/main/plan.png";
  const size = { width: 300, height: 100 };
  pictureMemoryOf(app.session).rememberSize(url, size);
  app.restart();
  expect(pictureMemoryOf(app.session).sizeOf(url)).toEqual(size);
  expect(JSON.stringify(app.device.storage.values())).not.toContain("confidential");
});
