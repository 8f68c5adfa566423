import type { IssueSpec } from "../../world/spec";
import { DEMO_TEAM, GECKO, HERON, LYNX, ME, OTTER } from "../cast";
import { fence } from "../project";
import type { Ago } from "./ago";
import { lazyIndexCheck } from "./reviewed";

const lostEdits = (ago: Ago): IssueSpec => ({
  number: 1403,
  title: "Offline edits are lost when two devices reconnect at once",
  author: "mossy-finch",
  association: "CONTRIBUTOR",
  type: "Bug",
  labels: ["bug", "data loss", "area: sync"],
  assignees: [ME, HERON],
  milestone: "3.2",
  fields: [{ name: "Priority", value: "High" }],
  reactions: { "+1": 23, eyes: 6, heart: 2 },
  createdAt: ago(31, "h"),
  facts: { linked: [1408], blocking: [1401], projects: ["fernlight/1"] },
  body: `<!-- Thanks for reporting! Please fill in every section. -->
I edited one note on my laptop and my phone during a flight. After landing, the laptop's paragraph was **gone**, with no conflict copy.

> [!WARNING]
> The text is not in the note's history either.

### Steps to reproduce

1. Open a note on two devices and go offline
2. Add a paragraph on each
3. Reconnect both within a second

| Device | Version | Edit kept |
| :-- | :-: | :-: |
| Laptop | 3.1.4 | :x: |
| Phone | 3.1.4 | :white_check_mark: |

![The history pane, with one revision missing]({assets}/screenshots/1280x720/history-pane.svg)

<details>
<summary>Log from the laptop</summary>

${fence(
  "text",
  `09:14:02.118 INFO  sync  push note=8f31 base=41
09:14:02.131 INFO  sync  pull note=8f31 rev=42 (from phone)
09:14:02.140 WARN  sync  push rejected: base 41 is behind 42
09:14:02.141 INFO  sync  journal cleared, 1 entry`,
)}

</details>`,
  events: [
    { event: "labeled", label: "data loss", actor: HERON, createdAt: ago(30, "h") },
    { event: "assigned", assignee: ME, actor: HERON, createdAt: ago(30, "h") },
    { event: "milestoned", milestone: "3.2", actor: ME, createdAt: ago(26, "h") },
    { event: "blocking_added", source: 1401, actor: ME, createdAt: ago(26, "h") },
    { event: "cross-referenced", source: 1408, actor: HERON, createdAt: ago(5, "h") },
  ],
  comments: [
    {
      author: HERON,
      createdAt: ago(29, "h"),
      reactions: { "+1": 5, rocket: 2 },
      body: `That log tells the story, thank you. We clear the journal *before* we know whether the push was accepted:

${fence(
  "ts",
  `async function flush(note: Note) {
  const edits = journal.take(note.id);
  const reply = await push(note, edits);
  // A rejected push lands here too.
  if (reply.ok) note.base = reply.rev;
}`,
)}

@${ME} do you remember why \`take()\` is destructive?`,
    },
    {
      author: ME,
      createdAt: ago(26, "h"),
      updatedAt: ago(25, "h"),
      body: `> do you remember why \`take()\` is destructive?

It predates conflicts: the server used to accept every push. That changed in fernlight/sync-server#561. The plan:

- [x] Reproduce it in a test
- [x] Keep edits until they are acknowledged
- [ ] Rebase rejected edits and push again
- [ ] Backport to 3.1`,
    },
    {
      author: "jolly-newt",
      createdAt: ago(20, "h"),
      hiddenReason: "off-topic",
      body: "+1, any news?",
    },
    {
      author: null,
      createdAt: ago(11, "h"),
      body: "It happened to me too. The nightly backup still had my text, in case that helps anyone.",
    },
    {
      author: HERON,
      createdAt: ago(5, "h"),
      reactions: { hooray: 7, heart: 3 },
      body: `The fix is up in #1408. The heart of it:

${fence(
  "diff",
  `-  const edits = journal.take(note.id);
+  const edits = journal.peek(note.id);
   const reply = await push(note, edits);
+  if (reply.ok) journal.drop(edits);`,
)}`,
    },
    {
      author: "mossy-finch",
      association: "CONTRIBUTOR",
      createdAt: ago(4, "min"),
      reactions: { heart: 4 },
      body: "Fifty rounds with that build and both paragraphs survive every time :tada: Thank you both!",
    },
  ],
});

const releasePlan = (ago: Ago): IssueSpec => ({
  number: 1401,
  title: "Release 3.2: tracking issue",
  author: ME,
  type: "Task",
  labels: ["release"],
  assignees: [ME],
  milestone: "3.2",
  reactions: { rocket: 11, hooray: 4 },
  createdAt: ago(46, "h"),
  facts: { blockedBy: [1403], projects: ["fernlight/1"] },
  events: [
    { event: "sub_issue_added", source: 1402, actor: ME, createdAt: ago(39, "h") },
    { event: "blocked_by_added", source: 1403, actor: ME, createdAt: ago(26, "h") },
    { event: "sub_issue_added", source: 1404, actor: LYNX, createdAt: ago(24, "h") },
  ],
  body: `> [!IMPORTANT]
> The branch is frozen. Only fixes for the items below go in.

## Blockers

- [ ] #1403
- [x] #1402
- [ ] #1404
  - [x] Find the cause
  - [ ] Measure on a slow laptop

## Rollout

| Stage | Share | Desktop | Android | iOS | Web | Owner | Stop if |
| :-- | --: | :-: | :-: | :-: | :-: | :-- | :-- |
| Beta | 2% | :white_check_mark: | :white_check_mark: | :hourglass: | :white_check_mark: | @${LYNX} | any data loss |
| Early | 20% | :hourglass: | :hourglass: | | :hourglass: | @${GECKO} | crashes above 0.3% |
| Everyone | 100% | | | | | @${ME} | |

Translations ~~close on Monday~~ are closed.`,
  comments: [
    {
      author: LYNX,
      createdAt: ago(22, "h"),
      body: "The beta is out on desktop and Android. No new crashes so far :crossed_fingers:",
    },
    {
      author: OTTER,
      createdAt: ago(95, "min"),
      body: `Release notes are drafted in https://github.com/fernlight/handbook/pull/121. @${ME}, the sync section needs your eyes.`,
    },
  ],
});

const hiddenToolbar = (ago: Ago): IssueSpec => ({
  number: 1402,
  title: "Keyboard covers the toolbar on small phones",
  author: "polar-koala",
  type: "Bug",
  labels: ["bug", "area: interface"],
  assignees: [GECKO],
  milestone: "3.2",
  parent: 1401,
  reactions: { "+1": 8 },
  createdAt: ago(40, "h"),
  closedAt: ago(3, "h"),
  facts: { linked: [1405] },
  body: `With the keyboard open I cannot reach **Bold** or **Checklist**. <kbd>Ctrl</kbd> + <kbd>B</kbd> works from an external keyboard.

<img width="260" alt="The toolbar behind the keyboard" src="{assets}/screenshots/600x1200/phone-light.svg">`,
  events: [
    { event: "parent_issue_added", source: 1401, actor: ME, createdAt: ago(39, "h") },
    { event: "connected", source: 1405, actor: GECKO, createdAt: ago(19, "h") },
    { event: "closed", reason: "completed", source: 1405, actor: GECKO, createdAt: ago(3, "h") },
  ],
  comments: [
    {
      author: GECKO,
      createdAt: ago(3.1, "h"),
      reactions: { heart: 2 },
      body: "We measured the keyboard before it had finished opening. Fixed in #1405.",
    },
  ],
});

const toolbarFix = (ago: Ago): IssueSpec => ({
  number: 1405,
  title: "Keep the toolbar above the keyboard",
  author: GECKO,
  labels: ["area: interface"],
  milestone: "3.2",
  createdAt: ago(19, "h"),
  mergedAt: ago(3.2, "h"),
  body: "Closes #1402. The toolbar now follows the keyboard frame by frame.",
  facts: {
    linked: [1402],
    headBranch: "toolbar-inset",
    review: "approved",
    checkStatus: "success",
  },
  reviews: [{ author: ME, state: "APPROVED", createdAt: ago(3.25, "h") }],
  events: [
    {
      event: "merged",
      commitId: "7c1e90ab54d2f6380b1c47e9d05a3f8261be4c70",
      actor: ME,
      createdAt: ago(3.2, "h"),
    },
  ],
  comments: [{ author: ME, createdAt: ago(3.3, "h"), body: "Smooth on my oldest phone :shipit:" }],
});

const slowStart = (ago: Ago): IssueSpec => ({
  number: 1404,
  title: "Startup takes 9 seconds with 20,000 notes",
  author: "witty-marten",
  type: "Bug",
  labels: ["performance", "regression", "area: search"],
  assignees: [LYNX],
  milestone: "3.2",
  parent: 1401,
  reactions: { "+1": 14, confused: 1 },
  createdAt: ago(27, "h"),
  facts: { linked: [1410] },
  events: [
    { event: "parent_issue_added", source: 1401, actor: LYNX, createdAt: ago(24, "h") },
    { event: "cross-referenced", source: 1410, actor: LYNX, createdAt: ago(7.5, "h") },
  ],
  body: `Since 3.1 the window stays blank for a long time. Startup time by number of notes, 3.0 in green and 3.1 in red:

![Startup time by number of notes]({assets}/screenshots/1200x520/startup-chart.svg)

| Notes | 3.0 | 3.1 |
| --: | --: | --: |
| 1,000 | 0.6 s | 0.9 s |
| 5,000 | 0.7 s | 2.8 s |
| 20,000 | 0.8 s | **9.1 s** |`,
  comments: [
    {
      author: LYNX,
      createdAt: ago(8, "h"),
      reactions: { "+1": 6 },
      body: `The search index is now checked before the first paint.

> [!TIP]
> Until this is fixed, you can skip the check in \`settings.json\`.

${fence("json", '{\n  "search.verifyOnStart": false\n}')}`,
    },
    {
      author: "witty-marten",
      createdAt: ago(38, "min"),
      body: "Back to 0.8 s with that setting :zap:",
    },
  ],
});

const inputMethod = (ago: Ago): IssueSpec => ({
  number: 1406,
  title: "使用拼音输入法时，标题的第一个字母重复",
  author: "misty-panda",
  type: "Bug",
  labels: ["bug", "area: editor"],
  createdAt: ago(14, "h"),
  body: "在空白标题里输入「笔记」，结果变成「b笔记」。正文里没有这个问题。\r\n\r\nIn an empty heading, the first letter of an IME composition is committed twice.",
  comments: [
    {
      author: OTTER,
      createdAt: ago(6, "h"),
      body: "谢谢! I see it with Japanese input too: typing ノート gives nノート.",
    },
  ],
});

const backlinks = (ago: Ago): IssueSpec => ({
  number: 1407,
  title: "Show backlinks at the foot of a note",
  author: "hazel-wren",
  type: "Feature",
  labels: ["enhancement", "good first issue"],
  reactions: { "+1": 31, heart: 9 },
  createdAt: ago(9, "h"),
  body: "I link notes with `[[double brackets]]` all day, but cannot see what links *to* the note I am reading. A folded list under the text would be enough :pray:",
  comments: [
    {
      author: OTTER,
      createdAt: ago(2, "h"),
      body: "The index already has `linksTo(noteId)`, so this is all interface work. A good first issue!",
    },
  ],
});

const journalFix = (ago: Ago): IssueSpec => ({
  number: 1408,
  title: "Keep edits in the journal until the server accepts them",
  author: HERON,
  isPullRequest: true,
  labels: ["area: sync"],
  milestone: "3.2",
  reactions: { rocket: 3 },
  createdAt: ago(5, "h"),
  body: `Fixes #1403.

A rejected push now leaves the journal alone. The edits are rebased on the newer revision and pushed again.

- [x] A test with two devices and a shared clock
- [x] 10,000 random interleavings
- [ ] Changelog`,
  facts: {
    linked: [1403],
    headBranch: "journal-ack",
    review: "required",
    requestedUsers: [ME],
    requestedTeams: [DEMO_TEAM],
    checkStatus: "success",
  },
  events: [
    { event: "committed", message: "Drop edits only once they are accepted", actor: HERON },
    { event: "committed", message: "Move the journal into a file of its own", actor: HERON },
    { event: "review_requested", reviewer: ME, actor: HERON, createdAt: ago(22, "min") },
  ],
  comments: [
    {
      author: HERON,
      createdAt: ago(21, "min"),
      body: `@${ME} ready for review. The second commit only moves code.`,
    },
  ],
});

const tabsDraft = (ago: Ago): IssueSpec => ({
  number: 1409,
  title: "Drag tabs between windows",
  author: OTTER,
  draft: true,
  labels: ["enhancement", "area: interface"],
  createdAt: ago(4, "h"),
  body: "An early sketch, for after 3.2.\n\n![Two windows]({assets}/screenshots/1600x500/two-windows.svg)",
  facts: { headBranch: "tab-drag", checkStatus: "failure" },
  comments: [
    {
      author: "coverage[bot]",
      createdAt: ago(3.8, "h"),
      body: "Coverage is **90.1%**, down 1.1 points. 64 new lines are not covered.",
    },
  ],
});

export const NOTEBOOK_THREADS = [
  releasePlan,
  hiddenToolbar,
  lostEdits,
  slowStart,
  toolbarFix,
  inputMethod,
  backlinks,
  journalFix,
  tabsDraft,
  lazyIndexCheck,
];
