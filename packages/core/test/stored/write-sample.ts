// Writes the sample of what this version stores, for later versions to open:
//   pnpm exec tsx packages/core/test/stored/write-sample.ts release-0.3.0.json
// A release's sample is never written again, since it stands for what users' phones hold.
import { writeFileSync } from "node:fs";

import { draftsOf } from "../../src/drafts/drafts";
import { openViews } from "../../src/list-criteria/views";
import { syncedHarness } from "../support/harness";
import { SAMPLE_REPOS } from "./sample-world";

const app = await syncedHarness({ repos: SAMPLE_REPOS });
const { session } = app;
draftsOf(session).edit({ repoId: 1, issueNumber: 2 }, { body: "An unsent reply" });
const views = openViews(session.userStore);
views.setText("is:open");
views.saved.save("Triage", views.current());
session.settings.set({ syncMinutes: 15, excludedRepoIds: [2] });
session.cache.readMarks.markUnread([{ repoId: 1, number: 3 }]);
await session.cache.settle();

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
