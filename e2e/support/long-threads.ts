import { existsSync } from "node:fs";
import { fileURLToPath } from "node:url";

import { readDump } from "@issue-client/stand-in/dump/read";
import { ASSETS } from "@issue-client/stand-in/world/spec";

const REAL_DUMP = fileURLToPath(new URL("../../../shared/data/gui.json", import.meta.url));

const lines = (count, line) => Array.from({ length: count }, (_, at) => line(at)).join("\r\n");
const prose = (sentences) => "The wallet stalls while it loads. ".repeat(sentences);
const picture = (seed) => `![shot](${ASSETS}/screenshots/800x600/shot-${seed}.svg)`;

/** What makes real threads hard: posts that are parsed late, that grow, or that hide their words. */
const BODIES = [
  () => "Thanks.",
  (seed) => `${lines(40, () => `${prose(4)}\r\n`)}\r\nA quasar, number ${seed}.`,
  (seed) => `${prose(2)}\r\n\r\n${picture(seed)}`,
  () => prose(12),
  () =>
    `\`\`\`\r\n${lines(150, (at) => `\t第 ${at} 行\t${at === 120 ? `${"-".repeat(90)} quasar` : "of the log"}`)}\r\n\`\`\``,
  () =>
    `<details><summary>Log</summary>\r\n\r\n${lines(30, () => `${prose(4)}\r\n`)}\r\nA folded quasar.\r\n</details>`,
  (seed) => `- ${picture(seed)}\r\n  ${picture(seed + 1)}\r\n  A pulsar below pictures.`,
  () => `${"|Column".repeat(9)}\r\n${"|-".repeat(9)}\r\n${"|wide cell".repeat(8)}|pulsar`,
  () => `> ${prose(3)}\r\n\r\nAgreed.`,
];

function generatedThread(length, seed) {
  const hour = (at) => new Date(Date.UTC(2024, 0, 1, at)).toISOString().replace(".000", "");
  return {
    number: seed,
    title: `A pulsar in thread ${seed}`,
    body: BODIES[1](seed),
    createdAt: hour(0),
    comments: Array.from({ length }, (_, at) => ({
      id: seed * 1000 + at,
      body: BODIES[(at + seed) % BODIES.length](at),
      author: at % 25 === 7 ? "pulsar-fan" : "kim",
      createdAt: hour(2 * at + 2),
    })),
    isPullRequest: true,
    reviews: Array.from({ length: length / 5 }, (_, at) => ({
      id: seed * 1000 + at,
      body: BODIES[(at + 4) % BODIES.length](at),
      state: at % 2 ? "APPROVED" : "COMMENTED",
      createdAt: hour(10 * at + 3),
    })),
    conversations: Array.from({ length: length / 5 }, (_, at) => ({
      diffHunk: "@@ -1,2 +1,2 @@\n load();\n-wait();\n+poll();",
      resolved: at % 3 !== 0,
      comments: [0, 1, 2].map((reply) => ({
        id: seed * 1000 + 3 * at + reply,
        body: BODIES[(2 * at + reply) % BODIES.length](at),
        reviewId: reply === 0 ? seed * 1000 + at : null,
        createdAt: hour(10 * at + 3 + 4 * reply),
      })),
    })),
    events: Array.from({ length: length / 2 }, (_, at) => ({
      event: at % 2 ? "unlabeled" : "labeled",
      label: "bug",
      createdAt: hour(4 * at + 1),
    })),
  };
}

/** The address fragments of an item's posts, kind by kind. */
export const fragmentsOf = ({ comments = [], reviews = [], conversations = [] }) => [
  comments.map(({ id }) => `issuecomment-${id}`),
  reviews.filter(({ body }) => body?.trim()).map(({ id }) => `pullrequestreview-${id}`),
  conversations
    .flatMap((conversation) => conversation.comments)
    .map(({ id }) => `discussion_r${id}`),
];

function realThreads() {
  const dump = readDump(REAL_DUMP);
  const length = (issue) => fragmentsOf(issue).flat().length;
  const longestFirst = dump.issues.toSorted((a, b) => length(b) - length(a));
  return { ...dump, issues: longestFirst.slice(0, 20) };
}

/** Each with words that Find is to step through, in the first of its threads. */
export const LONG_THREADS = [
  {
    name: "generated threads",
    present: true,
    repo: () => ({ name: "acme/tool", issues: [generatedThread(30, 1), generatedThread(60, 2)] }),
    words: ["quasar", "pulsar"],
  },
  {
    name: "the 20 longest real threads",
    present: existsSync(REAL_DUMP),
    repo: realThreads,
    words: ["ack", "qt", "commit"],
  },
];
