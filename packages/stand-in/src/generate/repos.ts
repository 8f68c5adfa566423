import { DAY, HOUR } from "../time";
import { DEFAULT_VIEWER, type RepoSpec } from "../world/spec";
import { HardText, LABELS } from "./hard-text";
import { inventHistory } from "./history";
import { madeUpLogins } from "./people";
import { Random } from "./random";
import { inventReviews } from "./reviews";
import { split } from "./words";

const OWNER = "generated";
const NAMES = split(
  "engine desktop server mobile cli sdk docs plugins website installer bridge labs",
);
const LANGUAGES = split("TypeScript C++ Go Python Rust");
const MILESTONES = split("1.0 1.5 2.0 2.1 3.0 3.1 4.0 4.1");
const ISSUES_PER_REPO = 500;

export interface GenerateOptions {
  /** Issues and pull requests, over all repositories. */
  issues: number;
  seed?: number;
  /** Epoch milliseconds; nothing happens later. */
  now?: number;
}

/** Each repository gets a share of 1, 1/2, 1/3 and so on. */
function repoSizes(total: number): number[] {
  const count = Math.min(NAMES.length, Math.max(1, Math.ceil(total / ISSUES_PER_REPO)));
  const shares = Array.from({ length: count }, (_, index) => 1 / (index + 1));
  const sum = (values: number[]) => values.reduce((a, b) => a + b, 0);
  const rest = shares.slice(1).map((share) => Math.floor((total * share) / sum(shares)));
  return [total - sum(rest), ...rest];
}

/** Repositories for measuring: their text is as hard to search as real issues, but means nothing. */
export function generateRepos({ issues, seed = 1, now = Date.now() }: GenerateOptions): RepoSpec[] {
  const random = new Random(seed);
  const logins = madeUpLogins(40 + Math.ceil(issues / 8));
  const maintainers = [DEFAULT_VIEWER, ...logins.slice(0, 7)];
  const cast = { maintainers, crowd: logins.slice(7), team: `${OWNER}/core` };
  const text = new HardText(random, [DEFAULT_VIEWER, ...logins]);

  const repos = repoSizes(issues).map((count, index) => {
    const name = `${OWNER}/${NAMES[index]}`;
    return {
      name,
      description: "Generated issues, for trying the app at scale",
      language: LANGUAGES[index % LANGUAGES.length]!,
      readme: `# ${name}\n\nThese ${count} issues are generated. Their words mean nothing.\n\nEND-MARKER\n`,
      collaborators: maintainers,
      labels: LABELS.map((label) => ({ name: label })),
      pushedAt: now - (index + 1) * HOUR,
      issues: inventHistory(random, {
        count,
        cast,
        from: now - 6 * 365 * DAY,
        until: now - HOUR,
        milestones: MILESTONES,
        write: (plot) => text.story(plot, name),
      }),
    };
  });
  for (const repo of repos) inventReviews(random, repo.issues, cast, text.reviewWriter(repo.name));
  return repos;
}
