import type { Viewer } from "../contract/auth";
import type { Readme, Repository } from "../contract/repository";

export type ReadmeLocation = Omit<Readme, "text">;

/** Where a text was written, which gives its relative addresses their meaning. */
export interface Place {
  repository: Pick<Repository, "fullName" | "htmlUrl">;
  issueNumber?: number;
  readme?: ReadmeLocation;
  /** In the demo, the origin that serves the images which GitHub would. */
  standInOrigin?: string;
}

function parseUrl(address: string, base?: string): URL | undefined {
  try {
    return new URL(address, base);
  } catch {
    return undefined;
  }
}

/** In a README, `/docs/a.md` starts at the repository's root and not at the website's. */
export function resolveAddress(
  address: string,
  { repository, issueNumber, readme }: Place,
  use: "htmlUrl" | "rawUrl",
): URL | undefined {
  if (!readme) return parseUrl(address, `${repository.htmlUrl}/issues/${issueNumber ?? "new"}`);
  const toRoot = "../".repeat(readme.path.split("/").length - 1) || "./";
  return parseUrl(address.replace(/^\/(?!\/)/, toRoot), readme[use]);
}

/** The path within GitHub's website, if that is where the address leads. */
export function websitePath(url: URL): string | undefined {
  return /^(?:www\.)?github\.com$/.test(url.host) ? url.pathname : undefined;
}

export function isHere(repoName: string, { repository }: Place): boolean {
  return repoName.toLowerCase() === repository.fullName.toLowerCase();
}

export function decoded(part: string): string {
  try {
    return decodeURIComponent(part);
  } catch {
    // A lone `%` is part of the name.
    return part;
  }
}

export function standInOriginOf({ mode, avatarUrl }: Viewer): string | undefined {
  return mode === "demo" ? new URL(avatarUrl).origin : undefined;
}
