import { foldTerm } from "../text/fold";
import {
  allOf,
  flag,
  has,
  IS_ISSUE,
  IS_PULL_REQUEST,
  named,
  namesOf,
  not,
  NOTHING,
} from "../filter/build";
import type { Filter, TextScope } from "../filter/filter";
import { QueryProblem } from "./problem";
import { reviewers, reviewValues, teamMemberValues } from "./reviews";
import { similarValues } from "./similar";
import { SORT_VALUES } from "./sorts";
import {
  choice,
  counts,
  dates,
  fieldValues,
  isAny,
  nameInAddress,
  emojiNames,
  names,
  ownedNames,
  people,
} from "./values";
import type { Reading, Values } from "./values";

export interface Qualifier<Meaning = Filter> {
  key: string;
  hint: string;
  values: Values<Meaning>;
  /** Qualifiers of one family that stand side by side mean OR. */
  family?: string;
  /** What the qualifier still asks for when it is negated. */
  domain?(reading: Reading): Filter;
}

export const FIELD_PREFIX = "field.";

const mapValues = <From, To>(record: Record<string, From>, map: (value: From) => To) =>
  Object.fromEntries(Object.entries(record).map(([key, value]) => [key, map(value)]));

const pullRequestsWhere = (filter: Filter) => allOf([IS_PULL_REQUEST, filter]);

export const STATES = { open: flag("open"), closed: not(flag("open")) };
const PULL_REQUEST_STATES = { draft: flag("draft"), merged: flag("merged") };

const isValues = choice(
  {
    ...STATES,
    issue: IS_ISSUE,
    pr: IS_PULL_REQUEST,
    unread: flag("unread"),
    read: not(flag("unread")),
    unanswered: not(flag("answered")),
    answered: flag("answered"),
    ...PULL_REQUEST_STATES,
    unmerged: pullRequestsWhere(not(flag("merged"))),
    queued: flag("queued"),
    blocked: flag("blocked"),
    blocking: flag("blocking"),
    locked: flag("locked"),
    unlocked: not(flag("locked")),
    ...namesOf("visibility", ["public", "private", "internal"]),
  },
  {
    "pull-request": IS_PULL_REQUEST,
    archived: new QueryProblem(
      "GitHub's API does not tell which pull requests are archived. For archived repositories, use archived:true.",
    ),
  },
);

const METADATA = {
  label: has("label"),
  assignee: has("assignee"),
  milestone: has("milestone"),
  project: has("project"),
  type: has("type"),
  "parent-issue": has("parent"),
  "sub-issue": flag("hasSubIssues"),
};

function metadata(sense: (filter: Filter) => Filter): Values {
  const words = choice(mapValues(METADATA, sense));
  return {
    ...words,
    read(reading) {
      if (!reading.text.toLowerCase().startsWith(FIELD_PREFIX)) return words.read(reading);
      const field = fieldValues(reading.text.slice(FIELD_PREFIX.length));
      return sense(field.read({ ...reading, text: "*", quoted: false }));
    },
  };
}

export const KINDS = new Map([
  ["issue", IS_ISSUE],
  ["pr", IS_PULL_REQUEST],
]);
const issueTypes = names("type", "type");
const typeValues: Values = {
  ...issueTypes,
  offers: [...KINDS.keys()].map((value) => ({ value })),
  read(reading) {
    const typed = foldTerm(reading.text);
    const guesses =
      reading.typing &&
      !reading.context.names("type").some(({ folded }) => folded.startsWith(typed));
    const kind = [...KINDS].find(([word]) => (guesses ? word.startsWith(typed) : word === typed));
    return kind?.[1] ?? issueTypes.read(reading);
  },
};

const linkers = choice({ pr: IS_ISSUE, issue: IS_PULL_REQUEST });
const linkedValues: Values = {
  ...linkers,
  read: (reading) => allOf([linkers.read(reading), has("linked")]),
};

const projects = ownedNames("project", "project", "/");
const projectValues: Values = {
  ...projects,
  read(reading) {
    if (nameInAddress(reading.text).split("/").length < 3) return projects.read(reading);
    throw new QueryProblem("That names a classic project, and those are not synced.");
  },
};

const headValues: Values = {
  fields: ["head"],
  read: (reading) => (isAny(reading) ? has("head") : named("head", reading.text, "prefix")),
};

const BOT = "@bot";
const speakers = people("last speaker", "lastSpeaker");
const lastSpeakerValues: Values = {
  ...speakers,
  offers: [...(speakers.offers ?? []), { value: BOT, hint: "Any bot" }],
  read: (reading) =>
    reading.text.toLowerCase() === BOT ? flag("botSpokeLast") : speakers.read(reading),
};

const milestoneNames = emojiNames("milestone", "milestone");
/** A milestone's page on the website has only its number, which is written as `OWNER/NAME#N`. */
const milestoneValues: Values = {
  ...milestoneNames,
  read(reading) {
    const numbered = reading.context.numberedMilestone(reading.text);
    if (!numbered) return milestoneNames.read(reading);
    const { repository, number, title } = numbered;
    if (title !== undefined) {
      return allOf([named("repo", repository.fullName), named("milestone", title)]);
    }
    reading.notify(
      `Milestone ${number} of ${repository.fullName} is not synced yet, or does not exist.`,
    );
    return NOTHING;
  },
};

const ASSOCIATIONS = [
  "owner",
  "member",
  "collaborator",
  "contributor",
  "first_time_contributor",
  "first_timer",
  "mannequin",
  "none",
];

const row = <Meaning>(
  key: string,
  hint: string,
  values: Values<Meaning>,
  more?: Pick<Qualifier, "family" | "domain">,
): Qualifier<Meaning> => ({ key, hint, values, ...more });

const PLACE = { family: "place" };

/** In the order in which they are suggested. */
export const FILTER_QUALIFIERS: Qualifier[] = [
  row("is", "Open, closed, issue, pr, unread…", isValues),
  row("label", "Has a label", emojiNames("label", "label")),
  row("author", "Opened by", people("author", "author"), { family: "author" }),
  row("assignee", "Assigned to", people("assignee", "assignee")),
  row("repo", "In a repository", ownedNames("repository", "repo", "/"), PLACE),
  row("milestone", "In a milestone", milestoneValues),
  row("no", "Lacks a label, assignee…", metadata(not)),
  row("updated", "When it last changed", dates("updated")),
  row("created", "When it was opened", dates("created")),
  row("comments", "Number of comments", counts("comments")),
  row("mentions", "Mentions a person", people("mention", "mention")),
  row("commenter", "Commented on by", people("commenter", "commenter")),
  row("last-commenter", "Last comment by", people("last commenter", "lastCommenter")),
  row("last-speaker", "Last post by, the opening one included", lastSpeakerValues),
  row(
    "involves",
    "Author, assignee, mentioned or commenter",
    people("person", "author", "assignee", "mention", "commenter"),
    { family: "involves" },
  ),
  row(
    "has",
    "Has a label, assignee…",
    metadata((filter) => filter),
  ),
  row("state", "Open or closed", choice(STATES, PULL_REQUEST_STATES)),
  row(
    "reason",
    "Why it was closed",
    choice(namesOf("reason", ["completed", "not_planned", "duplicate", "reopened"])),
  ),
  row("type", "Issue, pr or an issue type", typeValues),
  row("org", "In an organisation", people("owner", "owner"), PLACE),
  row("user", "In a person's repositories", people("owner", "owner"), PLACE),
  row("association", "The author's role", choice(namesOf("association", ASSOCIATIONS))),
  row("team", "Mentions a team", ownedNames("team mention", "mention", "/")),
  row("reactions", "Number of reactions", counts("reactions")),
  row("interactions", "Reactions plus comments", counts("interactions")),
  row("number", "Issue number", { read: counts("number").read }),
  row("similar", "Like an item, such as #12", similarValues),
  row("closed", "When it was closed", dates("closed")),
  row("merged", "When it was merged", dates("merged")),
  row("language", "The repository's language", names("language", "language")),
  row(
    "archived",
    "In an archived repository",
    choice({ true: flag("archived"), false: not(flag("archived")) }),
  ),
  row("parent-issue", "Sub-issue of", ownedNames("parent issue", "parent", "#")),
  row("blocked-by", "Blocked by an issue", ownedNames("blocking issue", "blockedBy", "#")),
  row("blocking", "Blocks an issue", ownedNames("blocked issue", "blocking", "#")),
  row("linked", "Linked to a pr or an issue", linkedValues, { domain: linkers.read }),
  row("project", "In a project", projectValues),
  row(
    "draft",
    "Draft pull requests",
    choice({ true: flag("draft"), false: pullRequestsWhere(not(flag("draft"))) }),
  ),
  row("review", "Review status", reviewValues),
  row("reviewed-by", "Reviewed by", people("reviewer", "reviewedBy")),
  row("review-requested", "Review asked of", reviewers("requestedUser")),
  row("user-review-requested", "Review asked directly of", people("reviewer", "requestedUser")),
  row("team-review-requested", "Review asked of a team", ownedNames("team", "requestedTeam", "/")),
  row("team-review-requested-user", "Review asked of your teams", teamMemberValues),
  row("review-involves", "Review asked of or given by", reviewers("requestedUser", "reviewedBy")),
  row(
    "status",
    "Result of checks",
    choice(namesOf("checkStatus", ["success", "failure", "pending"])),
  ),
  row("head", "From a branch", headValues),
  row("base", "Into a branch", names("base branch", "base")),
];

export const IN_QUALIFIER = row(
  "in",
  "Where words are looked for",
  choice<TextScope>(
    { title: "title", body: "body", comments: "comments" },
    { comment: "comments" },
  ),
);
export const SORT_QUALIFIER = row("sort", "Order of the results", SORT_VALUES);

/** Keys of GitHub's searches for repositories, code, commits and discussions. */
const FOREIGN_KEYS = [
  "stars",
  "forks",
  "fork",
  "followers",
  "topic",
  "topics",
  "license",
  "pushed",
  "size",
  "mirror",
  "template",
  "path",
  "filename",
  "extension",
  "symbol",
  "committer",
  "author-date",
  "committer-date",
  "category",
  "answered-by",
];

const FOREIGN_VALUES: Values = {
  read() {
    throw new QueryProblem(
      "Issues cannot be searched by that. To find it as text, put it in quotes.",
    );
  },
};

const BY_KEY = new Map(
  [...FILTER_QUALIFIERS, ...FOREIGN_KEYS.map((key) => row(key, "", FOREIGN_VALUES))].map((it) => [
    it.key,
    it,
  ]),
);

export function filterQualifier(key: string): Qualifier | undefined {
  if (!key.startsWith(FIELD_PREFIX)) return BY_KEY.get(key);
  return row(key, "Issue field", fieldValues(key.slice(FIELD_PREFIX.length)));
}

export function findQualifier(key: string): Qualifier<unknown> | undefined {
  return [IN_QUALIFIER, SORT_QUALIFIER].find((it) => it.key === key) ?? filterQualifier(key);
}

export const isQualifierKey = (key: string): boolean => findQualifier(key) !== undefined;
