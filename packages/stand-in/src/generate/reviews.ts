import { toStamp } from "../time";
import type { ConversationSpec, EventSpec, IssueSpec, ReviewSpec } from "../world/spec";
import type { Cast } from "./history";
import type { Random } from "./random";

/** What was said about some lines of code. The reviewer and the author take turns. */
export interface Remark {
  path: string;
  /** Lines of a diff, of which the last is the one that is commented on. */
  code: string[];
  comments: string[];
}

export interface ReviewWriter {
  summary(pull: IssueSpec, state: ReviewSpec["state"]): string;
  remark(pull: IssueSpec): Remark;
}

const VERDICTS = { approved: "APPROVED", changes_requested: "CHANGES_REQUESTED" } as const;

/** A hunk as GitHub gives it with a line comment, and the number of its last line. */
export function hunkFrom(firstLine: number, code: string[]) {
  const count = (otherSide: string) => code.filter((line) => line[0] !== otherSide).length;
  const header = `@@ -${firstLine},${count("+")} +${firstLine},${count("-")} @@`;
  return { line: firstLine + count("-") - 1, diffHunk: [header, ...code].join("\n") };
}

function review(random: Random, pull: IssueSpec, cast: Cast, writer: ReviewWriter): void {
  const { author, facts = {} } = pull;
  const [from, until] = [toStamp(pull.createdAt!), toStamp(pull.updatedAt!)];
  let time = from;
  const later = () => (time += (until - time) * random.next() * 0.4);

  const [judge] = facts.reviewedBy ?? [];
  const awaited = [...(facts.requestedUsers ?? []), ...(facts.requestedTeams ?? [])];
  const byAuthor = { actor: author, createdAt: from };
  const events: EventSpec[] = [
    ...(facts.commitIds ?? []).map((commitId, index) => ({
      event: "committed",
      commitId,
      message: index === 0 ? pull.title : `fixup! ${pull.title}`,
      ...byAuthor,
    })),
    ...(judge ? [judge] : awaited).map((reviewer) => ({
      event: "review_requested",
      reviewer,
      ...byAuthor,
    })),
  ];
  const reviews: ReviewSpec[] = [];
  const conversations: ConversationSpec[] = [];

  const others = cast.maintainers.filter((login) => login !== author && !awaited.includes(login));
  if (!author?.endsWith("[bot]") && others.length > 0 && random.chance(0.55)) {
    const reviewer = judge ?? random.pick(others);
    const [id, submittedAt] = [random.between(1, 2 ** 36), later()];
    const body = random.chance(0.6) ? writer.summary(pull, "COMMENTED") : "";
    reviews.push({ id, author: reviewer, body, createdAt: submittedAt });
    for (let left = random.between(1, 3); left > 0; left--) {
      const { path, code, comments } = writer.remark(pull);
      const resolved = comments.length > 1 && random.chance(pull.state === "open" ? 0.4 : 0.8);
      conversations.push({
        path,
        ...hunkFrom(random.between(8, 400), code),
        resolved,
        outdated: resolved && random.chance(0.5),
        comments: comments.map((text, turn) => ({
          body: text,
          author: turn % 2 === 0 ? reviewer : author,
          reviewId: turn === 0 ? id : null,
          createdAt: turn === 0 ? submittedAt : later(),
        })),
      });
    }
    if (conversations.some(({ outdated }) => outdated)) {
      const commitId = facts.commitIds?.at(-1);
      events.push({ event: "head_ref_force_pushed", commitId, actor: author, createdAt: later() });
    }
  }
  if (judge && (facts.review === "approved" || facts.review === "changes_requested")) {
    const state = VERDICTS[facts.review];
    const body = random.chance(0.7) ? writer.summary(pull, state) : "";
    reviews.push({ author: judge, state, body, createdAt: later() });
  }
  Object.assign(pull, { reviews, conversations, events: [...events, ...(pull.events ?? [])] });
}

/** Gives each pull request of a history the commits and reviews that its facts speak of. */
export function inventReviews(
  random: Random,
  items: IssueSpec[],
  cast: Cast,
  writer: ReviewWriter,
): void {
  for (const item of items) if (item.isPullRequest) review(random, item, cast, writer);
}
