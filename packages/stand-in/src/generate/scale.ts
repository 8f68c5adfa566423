import { hash } from "../hash";
import { issueSpecs, type IssueSpec, postSpec, type RepoSpec } from "../world/spec";

/** Real vocabularies grow with about this power of the amount of text (Heaps' law). */
const GROWTH = 0.65;

const WORDS = /[A-Za-z\d]{4,}/g;

/** More than any id of GitHub's, so that the copies of a review or a line comment differ. */
const IDS_PER_COPY = 100_000_000_000;

const commentsOf = (issue: IssueSpec) => (issue.comments ?? []).map(postSpec);

function textOf(issue: IssueSpec): string {
  const lineComments = (issue.conversations ?? []).flatMap(({ comments }) =>
    comments.map(postSpec),
  );
  const posts = [...commentsOf(issue), ...(issue.reviews ?? []), ...lineComments];
  return [issue.title, issue.body, ...posts.map(({ body }) => body)].join(" ");
}

function wordsUsedOnce(issues: IssueSpec[]): Set<string> {
  const counts = new Map<string, number>();
  for (const issue of issues) {
    const words = textOf(issue).toLowerCase().match(WORDS);
    for (const word of new Set(words)) counts.set(word, (counts.get(word) ?? 0) + 1);
  }
  return new Set([...counts].filter(([, count]) => count === 1).map(([word]) => word));
}

/** Cuts a text so that its rare words are at the odd places. Every copy needs the same cuts. */
function cutter(rare: Set<string>): (text: string) => string[] {
  const known = new Map<string, string[]>();
  return (text) => {
    if (known.has(text)) return known.get(text)!;
    const pieces: string[] = [];
    let from = 0;
    for (const { 0: word, index } of text.matchAll(WORDS)) {
      if (!rare.has(word.toLowerCase())) continue;
      pieces.push(text.slice(from, index), word);
      from = index + word.length;
    }
    pieces.push(text.slice(from));
    known.set(text, pieces);
    return pieces;
  };
}

/** Gives a share of the rare words a new beginning, so that each copy brings words of its own. */
function reworder(cut: (text: string) => string[], copy: number): (text: string) => string {
  const share = (copy + 1) ** (GROWTH - 1);
  const beginning = copy
    .toString(26)
    .replace(/./g, (digit) => (Number.parseInt(digit, 26) + 10).toString(36));
  const renew = (word: string) =>
    hash(word.toLowerCase() + beginning) / 2 ** 32 < share
      ? `${word[0]}${beginning}${word.slice(1)}`
      : word;
  return (text) =>
    cut(text)
      .map((piece, index) => (index % 2 === 1 ? renew(piece) : piece))
      .join("");
}

function reworded(issue: IssueSpec, reword: (text: string) => string, copy: number): IssueSpec {
  const renumber = (id?: number | null) => (id ? id + copy * IDS_PER_COPY : undefined);
  return {
    ...issue,
    id: undefined,
    title: issue.title && reword(issue.title),
    body: issue.body && reword(issue.body),
    comments: commentsOf(issue).map((comment) => ({
      ...comment,
      id: undefined,
      body: reword(comment.body),
    })),
    reviews: issue.reviews?.map((review) => ({
      ...review,
      id: renumber(review.id),
      body: review.body && reword(review.body),
    })),
    conversations: issue.conversations?.map((conversation) => ({
      ...conversation,
      comments: conversation.comments.map(postSpec).map((comment) => ({
        ...comment,
        id: renumber(comment.id),
        reviewId: renumber(comment.reviewId),
        body: reword(comment.body),
      })),
    })),
  };
}

/**
 * Cuts or repeats repositories until they hold exactly `total` issues. Plain copies would keep the
 * vocabulary fixed and so flatter a search index.
 */
export function scaleRepos(repos: RepoSpec[], total: number): RepoSpec[] {
  const all = repos.flatMap(issueSpecs);
  if (all.length === 0) throw new Error("There are no issues to scale");
  const cut = cutter(wordsUsedOnce(all));
  const scaled: RepoSpec[] = [];
  for (let copy = 0, left = total; left > 0; copy++) {
    const reword = reworder(cut, copy);
    for (const repo of repos) {
      const issues = issueSpecs(repo).slice(0, left);
      left -= issues.length;
      if (issues.length === 0) continue;
      if (copy === 0) scaled.push({ ...repo, issues });
      else {
        const name = `${repo.name}-${copy + 1}`;
        scaled.push({
          ...repo,
          id: undefined,
          name,
          issues: issues.map((issue) => reworded(issue, reword, copy)),
        });
      }
    }
  }
  return scaled;
}
