// Writes the sample of the current stored format:
//   pnpm exec tsx packages/core/test/stored/write-sample.ts format-2.json
// A released format's sample is never written again, since it stands for what users' phones hold.
import { writeFileSync } from "node:fs";

import { draftsOf } from "../../src/drafts/drafts";
import { openViews } from "../../src/list-criteria/views";
import { syncedHarness } from "../support/harness";
import { repositories } from "../support/repositories";

const app = await syncedHarness({ repos: repositories(2) });
const { session } = app;
draftsOf(session).edit({ repoId: 1, issueNumber: 2 }, { body: "An unsent reply" });
const views = openViews(session.userStore);
views.setText("is:open");
views.saved.save("Triage", views.current());
session.settings.set({ syncMinutes: 15, excludedRepoIds: [2] });
session.cache.readMarks.markUnread([{ repoId: 1, number: 3 }]);
await app.clock.settle();

const values = app.device.storage
  .values()
  // The emoji list is large, and is fetched again when it is missing.
  .filter(({ key }) => key !== "directory.emoji")
  .map(({ instance, key, value }) =>
    typeof value === "string"
      ? { instance, key, text: value }
      : { instance, key, base64: Buffer.from(value).toString("base64") },
  );
writeFileSync(new URL(process.argv[2], import.meta.url), `${JSON.stringify(values, null, 2)}\n`);
