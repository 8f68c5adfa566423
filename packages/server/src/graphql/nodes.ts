import { GHOST_LOGIN, isBot, type IssueLink } from "@issue-client/core/contract/issue";

export type Connection<Node> = { nodes: (Node | null)[] | null } | null;

export function nodesOf<Node>(connection: Connection<Node> | undefined): Node[] {
  return connection?.nodes?.filter((node) => node !== null) ?? [];
}

export const ACTOR = "__typename login";
export const REVIEWER = `__typename
  ... on Actor { login }
  ... on Team { combinedSlug }`;

export interface Actor {
  __typename: string;
  login?: string;
  combinedSlug?: string;
}

/** REST, and so the rest of the app, spells a bot's login with a suffix. */
export function loginsOf(actors: (Actor | null | undefined)[]): string[] {
  return actors.flatMap((actor) => {
    if (!actor?.login) return [];
    return actor.__typename === "Bot" && !isBot(actor.login) ? `${actor.login}[bot]` : actor.login;
  });
}

export const loginOf = (actor: Actor | null | undefined): string =>
  loginsOf([actor])[0] ?? GHOST_LOGIN;

export const LINK = "number title repository { nameWithOwner }";

export interface LinkNode {
  number: number;
  title: string;
  repository: { nameWithOwner: string };
}

export function toLink({ number, repository }: LinkNode): IssueLink {
  return { repoName: repository.nameWithOwner, number };
}
