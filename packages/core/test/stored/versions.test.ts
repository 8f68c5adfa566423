import { createHash } from "node:crypto";

import { expect, test } from "vitest";
import { z } from "zod";

import { INDEX_FORMAT } from "../../src/cache/index-store";
import { detailsPageSchema } from "../../src/contract/details";
import { commentSchema, issueSchema } from "../../src/contract/issue";
import { lineCommentSchema } from "../../src/contract/review";
import { CONTENT_VERSIONS, DETAILS_VERSION, RECORD_FORMAT } from "../../src/records/versions";
import {
  FLAG_BITS,
  NAME_SECTIONS,
  NARROW_COLUMNS,
  WIDE_COLUMNS,
} from "../../src/search-index/row-segment";
import { foldText } from "../../src/text/fold";
import {
  at,
  cacheOf,
  comment,
  details,
  facts,
  issue,
  labels,
  lineComment,
  ref,
  review,
} from "../cache/fixtures";

/**
 * When a test here fails, something that phones have stored would be misread or lack a field. Raise
 * the version as docs/storage.md describes, and only then put the new pair here.
 */
const RELEASED = {
  issues: [1, "1ed631af3ea7"],
  comments: [1, "161418722c41"],
  lineComments: [1, "bcd9f66dac44"],
  details: [1, "1215ccc41bab"],
  records: [2, "a21b40d20685"],
  index: [6, "8828dfff5da7"],
};

const fingerprint = (value) =>
  createHash("sha256").update(JSON.stringify(value)).digest("hex").slice(0, 12);

test.each([
  ["issues", CONTENT_VERSIONS.issues, issueSchema],
  ["comments", CONTENT_VERSIONS.comments, commentSchema],
  ["lineComments", CONTENT_VERSIONS.lineComments, lineCommentSchema],
  ["details", DETAILS_VERSION, detailsPageSchema],
])("the shape of %s changes only with its version", (content, version, schema) => {
  expect([version, fingerprint(z.toJSONSchema(schema))]).toEqual(RELEASED[content]);
});

/** What a fixed sequence of writes leaves in the instances that match. */
async function stored(instances) {
  const body = "Fix @Ada’s CRASH:\r\n\r\n    std::vector 程序 Straße 🎉";
  const { cache, storage } = await cacheOf([issue(1, { body, labels: labels("Bug") }), issue(2)]);
  await cache.putPosts("comment", 1, [comment(3, 1, { body })]);
  await cache.putPosts("line-comment", 1, [lineComment(4, 1, { body })]);
  const found = details({
    facts: facts({ headBranch: "fix" }),
    reviews: [review(5, 1, { body })],
    events: [{ kind: "closed", actorLogin: "ada", createdAt: at(6) }],
  });
  await cache.putDetails([{ ref: ref(1), details: found }], 7);
  await cache.settle();
  return storage
    .values()
    .filter(({ instance }) => instances.test(instance))
    .map(({ key, value }) => [key, typeof value === "string" ? value : Buffer.from(value)]);
}

test("records, and the folding of their text, change only with their format", async () => {
  // Up to the scripts that newer engines still add letters to.
  const letters = Array.from({ length: 0x500 }, (_, code) => String.fromCharCode(code));
  const bytes = [await stored(/shard/), foldText(letters.join("x"))];
  expect([RECORD_FORMAT, fingerprint(bytes)]).toEqual(RELEASED.records);
});

test("the index changes only with its format", async () => {
  // Words are hashed and filed by their letters; rows depend on the order of these lists.
  const layout = [FLAG_BITS, NAME_SECTIONS, WIDE_COLUMNS, NARROW_COLUMNS];
  const words = (await stored(/segments/)).filter(([key]) => key.startsWith("words"));
  expect([INDEX_FORMAT, fingerprint([layout, words])]).toEqual(RELEASED.index);
});
