import type { IssueLink } from "@issue-client/core/contract/issue";
import { observable } from "@legendapp/state";

export interface PreviewedIssue extends IssueLink {
  url: string;
  post?: string;
}

export const previewed$ = observable<PreviewedIssue | null>(null);

/** Shows an issue's state, title and first words in a sheet, or offers it on GitHub. */
export function previewIssue(
  { repoName, number }: IssueLink,
  // GitHub redirects this address to a pull request of that number.
  { url = `https://github.com/${repoName}/issues/${number}`, post }: Partial<PreviewedIssue> = {},
): void {
  previewed$.set({ repoName, number, url, post });
}
