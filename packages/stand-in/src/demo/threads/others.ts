import { attachmentUrl } from "../../assets/attachments";
import type { IssueSpec } from "../../world/spec";
import { GECKO, HERON, LYNX, ME, OTTER } from "../cast";
import { fence } from "../project";
import type { Ago } from "./ago";

export const stalePushes = (ago: Ago): IssueSpec => ({
  number: 561,
  title: "Reject pushes that are based on an old revision",
  author: LYNX,
  labels: ["area: api"],
  createdAt: ago(47, "h"),
  mergedAt: ago(44, "h"),
  body: "A push whose `base` is behind now gets `409 Conflict`, where it used to overwrite the newer revision.",
  facts: {
    headBranch: "reject-stale",
    review: "approved",
    checkStatus: "success",
  },
  reviews: [{ author: ME, state: "APPROVED", createdAt: ago(45, "h") }],
});

export const poolExhausted = (ago: Ago): IssueSpec => ({
  number: 562,
  title: "Connection pool runs dry while old revisions are pruned",
  author: "rapid-badger",
  type: "Bug",
  labels: ["bug", "area: storage"],
  assignees: [ME],
  reactions: { "+1": 4 },
  createdAt: ago(16, "h"),
  body: `Every night at 03:00 our server stops answering for a few minutes. All 20 connections are held by this query:

${fence("sql", "DELETE FROM revisions\nWHERE note_id = $1\n  AND created_at < now() - interval '90 days';")}

Our settings:

${fence("yaml", "database:\n  max_connections: 20\nprune:\n  workers: 32 # the default")}`,
  comments: [
    {
      author: LYNX,
      createdAt: ago(55, "min"),
      body: `More workers than connections, so pruning starves everything else. @${ME} shall we cap it?

${fence("go", "workers := min(cfg.Prune.Workers, pool.Size()/4)")}`,
    },
  ],
});

export const releaseNotes = (ago: Ago): IssueSpec => ({
  number: 121,
  title: "Write the release notes for 3.2",
  author: OTTER,
  isPullRequest: true,
  labels: ["documentation"],
  createdAt: ago(100, "min"),
  body: "Part of fernlight/notebook#1401.\n\n> [!NOTE]\n> The screenshots are from the beta and need retaking.",
  facts: {
    headBranch: "notes-3.2",
    review: "required",
    requestedUsers: [ME],
    checkStatus: "pending",
  },
});

export const outageReview = (ago: Ago): IssueSpec => ({
  number: 91,
  title: "Review: 14 minutes of failed uploads in the EU region",
  author: GECKO,
  type: "Task",
  labels: ["incident"],
  assignees: [GECKO, ME],
  createdAt: ago(24, "h"),
  body: `> [!CAUTION]
> The same certificate expires in the US region next week.

The storage proxy's certificate was renewed, but the proxy never reloaded it.

![Upload errors by minute](${attachmentUrl("upload errors")})

| Time (UTC) | Event |
| :-- | :-- |
| 06:00 | The old certificate expires |
| 06:03 | The alert fires |
| 06:14 | The proxy is restarted |

- [x] Reload on renewal
- [ ] Alert on the certificate that is *served*`,
  comments: [
    {
      author: HERON,
      createdAt: ago(150, "min"),
      body: `The new alert, firing in staging:\n\n<img width="600" alt="The alert" src="${attachmentUrl("alert")}">`,
    },
  ],
});

export const skippedKey = (ago: Ago): IssueSpec => ({
  number: 421,
  title: "Reverse scan skips the first key after a compaction",
  author: ME,
  type: "Bug",
  labels: ["bug", "area: query"],
  assignees: ["cobalt-stoat"],
  reactions: { eyes: 2 },
  createdAt: ago(35, "h"),
  body: `We use Tidepool for the search index of fernlight/notebook. This fails on 0.9.2:

${fence(
  "rust",
  `let db = Tidepool::temporary()?;
db.put(b"a", b"1")?;
db.put(b"b", b"2")?;
db.compact()?;
assert_eq!(db.scan(..).rev().count(), 2);`,
)}`,
  comments: [
    {
      author: "cobalt-stoat",
      createdAt: ago(70, "min"),
      reactions: { heart: 1 },
      body: `A five-line reproduction, what a treat. It is \`<\` where \`<=\` belongs, at a page boundary. @${ME} a patch release follows tomorrow.`,
    },
  ],
});
