import { DAY, HOUR, MINUTE } from "../time";
import {
  type CommentSpec,
  type EventSpec,
  type Facts,
  type IssueSpec,
  REACTION_KINDS,
  type Reactions,
  type StateReason,
} from "../world/spec";
import type { Random } from "./random";

export interface Cast {
  maintainers: string[];
  /** The most active first. */
  crowd: string[];
  /** As `ORG/TEAM`. */
  team: string;
}

/** What happened to an item, for a writer to put into words. */
export interface Plot {
  number: number;
  isPullRequest: boolean;
  outcome: "open" | Exclude<StateReason, "reopened">;
  /** The issue that a pull request closes. */
  closes?: IssueSpec;
}

export interface Story {
  title: string;
  body: string | null;
  /** Someone of the cast, unless given. */
  author?: string;
  labels: string[];
  type: string | null;
  comments: { by: "author" | "maintainer" | "other"; body: string }[];
}

export interface HistoryOptions {
  count: number;
  cast: Cast;
  /** Epoch milliseconds between which everything happens. */
  from: number;
  until: number;
  /** Oldest first. */
  milestones: string[];
  write(plot: Plot): Story;
}

const REACTION_FAVOURITES = ["+1", "heart", "eyes", ...REACTION_KINDS] as const;

function inventReactions(random: Random, likelihood: number): Reactions {
  const reactions: Reactions = {};
  while (random.chance(likelihood)) {
    reactions[random.favour(REACTION_FAVOURITES)] = Math.ceil(random.longTailed(1.5, 1.1));
  }
  return reactions;
}

function inventPlot(random: Random, earlier: IssueSpec[], progress: number): Plot {
  const isPullRequest = random.chance(0.35);
  const staysOpen = random.chance((isPullRequest ? 0.02 : 0.16) + 0.65 * progress ** 12);
  const dropped =
    !isPullRequest && random.chance(0.4) && earlier.length > 0 ? "duplicate" : "not_planned";
  const outcome = staysOpen ? "open" : random.chance(0.8) ? "completed" : dropped;
  const target = earlier[earlier.length - random.between(1, 8)];
  const fits =
    target &&
    target.type &&
    !target.facts?.linked &&
    target.state === (staysOpen ? "open" : "closed");
  return {
    number: earlier.length + 1,
    isPullRequest,
    outcome,
    closes: isPullRequest && fits ? target : undefined,
  };
}

function inventAuthor(random: Random, cast: Cast, isPullRequest: boolean): string | null {
  if (random.chance(isPullRequest ? 0.55 : 0.12)) return random.pick(cast.maintainers);
  return random.chance(0.01) ? null : random.favour(cast.crowd);
}

function inventPullFacts(
  random: Random,
  plot: Plot,
  title: string,
  reviewer: string,
  team: string,
): Facts {
  const open = plot.outcome === "open";
  const review =
    plot.outcome === "completed"
      ? "approved"
      : random.pick(["none", "required", "approved", "changes_requested"] as const);
  const waiting = open && review === "required";
  const checkStatus = open ? random.favour(["success", "failure", "pending"] as const) : "success";
  return {
    headBranch: title
      .toLowerCase()
      .match(/[a-z]{3,}/g)
      ?.slice(0, 3)
      .join("-"),
    baseBranch: random.chance(0.08) ? "release" : "main",
    review,
    reviewedBy: review === "approved" || review === "changes_requested" ? [reviewer] : [],
    requestedUsers: waiting ? [reviewer] : [],
    requestedTeams: waiting && random.chance(0.5) ? [team] : [],
    checkStatus,
    queued: open && review === "approved" && checkStatus === "success" && random.chance(0.5),
    commitIds: random.several(random.between(1, 3), () => random.hex(40)),
    linked: plot.closes && [plot.closes.number!],
  };
}

function inventItem(random: Random, options: HistoryOptions, earlier: IssueSpec[]): IssueSpec {
  const { cast, from, until, count, milestones } = options;
  const progress = (earlier.length + random.next()) / count;
  const plot = inventPlot(random, earlier, progress);
  const { comments: lines, ...story } = options.write(plot);
  const { number, isPullRequest, outcome } = plot;
  const author = story.author ?? inventAuthor(random, cast, isPullRequest);
  const maintainer = random.favour(cast.maintainers.filter((login) => login !== author));

  const createdAt = from + progress * (until - from);
  let time = createdAt;
  const later = (median: number) =>
    (time += Math.min(random.longTailed(median, 1.7), (until - time) * random.next() * 0.6));

  const assignees = random.chance(0.3) ? [maintainer] : [];
  const milestone = random.chance(0.25)
    ? milestones[Math.floor(progress * milestones.length)]
    : undefined;
  const triaged = { actor: maintainer, createdAt: later(20 * MINUTE) };
  const events: EventSpec[] = [
    ...story.labels.map((label) => ({ event: "labeled", label, ...triaged })),
    ...assignees.map((assignee) => ({ event: "assigned", assignee, ...triaged })),
    ...(milestone ? [{ event: "milestoned", milestone, ...triaged }] : []),
  ];
  const comments = lines.map(({ by, body }): CommentSpec => {
    const writtenAt = later(9 * HOUR);
    return {
      body,
      author: by === "author" ? author : by === "maintainer" ? maintainer : random.pick(cast.crowd),
      reactions: inventReactions(random, 0.12),
      createdAt: writtenAt,
      updatedAt: random.chance(0.15) ? later(5 * MINUTE) : writtenAt,
    };
  });

  const closedAt = outcome === "open" ? null : later(2 * HOUR);
  const merged = isPullRequest && outcome === "completed";
  const stateReason = outcome === "open" || isPullRequest ? null : outcome;
  if (closedAt !== null) {
    const ending = { actor: maintainer, createdAt: closedAt };
    if (merged) events.push({ event: "merged", commitId: random.hex(40), ...ending });
    events.push({ event: "closed", reason: stateReason, ...ending });
  }
  if (plot.closes) {
    plot.closes.facts!.linked = [number];
    plot.closes.events!.push({
      event: "cross-referenced",
      source: number,
      actor: author,
      createdAt,
    });
  }
  const locked = closedAt !== null && until - closedAt > 365 * DAY && random.chance(0.1);
  const facts = isPullRequest
    ? inventPullFacts(random, plot, story.title, maintainer, cast.team)
    : {};
  if (milestone) facts.projects = [`${cast.team.split("/")[0]}/${random.between(1, 2)}`];
  return {
    ...story,
    number,
    author,
    state: closedAt === null ? "open" : "closed",
    stateReason,
    isPullRequest,
    draft: isPullRequest && facts.review === "none" && closedAt === null,
    assignees,
    milestone,
    locked,
    lockReason: locked ? "resolved" : null,
    reactions: inventReactions(random, 0.3),
    fields:
      story.type && assignees.length > 0
        ? [{ name: "Priority", value: random.favour(["Medium", "Low", "High"]) }]
        : [],
    createdAt,
    updatedAt: time,
    closedAt,
    mergedAt: merged ? closedAt : null,
    comments,
    events,
    facts,
  };
}

/** Makes a few issues the parent of the next one, or its blocker. */
function relate(random: Random, items: IssueSpec[]): void {
  const issues = items.filter((item) => !item.isPullRequest);
  issues.forEach((issue, index) => {
    const next = issues[index + 1];
    const roll = random.next();
    if (next && roll < 0.02) next.parent = issue.number;
    else if (next && roll < 0.04) {
      issue.facts!.blocking = [next.number!];
      next.facts!.blockedBy = [issue.number!];
    }
  });
}

/** A repository's past: who opened what and when, and what became of it. The words are `write`'s. */
export function inventHistory(random: Random, options: HistoryOptions): IssueSpec[] {
  const items: IssueSpec[] = [];
  while (items.length < options.count) items.push(inventItem(random, options, items));
  relate(random, items);
  return items;
}
