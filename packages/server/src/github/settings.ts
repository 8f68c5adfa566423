import { systemClock, type Clock } from "@issue-client/core/scheduling/clock";
import type { Mode } from "@issue-client/core/contract/auth";

/** Which GitHub the backend talks to. No address ends in a slash. */
export interface GitHubSettings {
  mode: Mode;
  clientId: string;
  /** Only revoking a token takes the secret. */
  clientSecret?: string | undefined;
  apiUrl: string;
  webUrl: string;
  statusUrl: string;
  /** Where the signed images of private repositories come from. */
  attachmentsUrl: string;
  /** How long one answer of the status feed serves everybody. */
  statusCacheMs: number;
  fetch(url: string, init: RequestInit): Promise<Response>;
  clock: Pick<Clock, "now" | "after">;
}

export interface OAuthApp extends Pick<GitHubSettings, "clientId" | "clientSecret"> {
  fetch?: GitHubSettings["fetch"];
}

export function realGitHub(app: OAuthApp): GitHubSettings {
  return {
    mode: "github",
    clientId: app.clientId,
    clientSecret: app.clientSecret,
    apiUrl: "https://api.github.com",
    webUrl: "https://github.com",
    statusUrl: "https://www.githubstatus.com/api/v2/summary.json",
    attachmentsUrl: "https://private-user-images.githubusercontent.com",
    statusCacheMs: 30_000,
    fetch: app.fetch ?? fetch,
    clock: systemClock,
  };
}
