import type { Anchor, LineComment } from "@issue-client/core/contract/review";

import { toAuthored, toIssueLink } from "./issues";
import type { Schema } from "./rest";

type Source = Schema<"pull-request-review-comment">;

/** As many as GitHub's website shows above a comment on one line. */
const USUAL_LINES = 4;
const MOST_LINES = 12;
const LONGEST_LINE = 200;

/** With the `u` flag, the cut cannot fall inside an emoji. */
const LONG_LINE = new RegExp(`^(.{${LONGEST_LINE}}).+`, "su");

/** A hunk runs from its header to the commented line, and can be a whole new file. */
function lastLines({ diff_hunk: hunk, side }: Source, commented: number): string {
  const lines = hunk.split(/\r?\n/).filter((line) => /^[ +-]/.test(line));
  // The line numbers are those of one side, so the other side's lines do not count.
  const otherSide = side === "LEFT" ? "+" : "-";
  let start = lines.length;
  for (let left = commented; left > 0 && start > 0;) if (lines[--start]![0] !== otherSide) left--;
  const count = Math.min(Math.max(lines.length - start, USUAL_LINES), MOST_LINES);
  return lines
    .slice(-count)
    .map((line) => line.replace(LONG_LINE, "$1…"))
    .join("\n");
}

function toAnchor(comment: Source): Anchor {
  const { path } = comment;
  if (comment.subject_type === "file") return { path, line: null, startLine: null, code: "" };
  const line = comment.original_line ?? null;
  const first = comment.original_start_line ?? null;
  const commented = line !== null && first !== null && first < line ? line - first + 1 : 1;
  return {
    path,
    line,
    startLine: commented > 1 ? first : null,
    code: lastLines(comment, commented),
  };
}

export function toLineComment(comment: Source): LineComment {
  const { pull_request_review_id: reviewId, in_reply_to_id: replyToId } = comment;
  return Object.assign(toAuthored(comment), {
    issueNumber: toIssueLink(comment.pull_request_url).number,
    hiddenReason: null,
    reviewId: reviewId ? Number(reviewId) : null,
    replyToId: replyToId ?? null,
    anchor: replyToId ? null : toAnchor(comment),
  });
}
