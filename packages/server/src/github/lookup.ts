import { isRefusal } from "@issue-client/core/api/error";
import type { IssueRef } from "@issue-client/core/contract/issue";
import type { IssueLookup } from "@issue-client/core/contract/replies";

import { toIssue, toIssueLink } from "./issues";
import { GoneError, isGone } from "./refusal";
import { UnusableRedirect, type Rest, type Schema } from "./rest";

export const issuePath = ({ repoId, number }: IssueRef) =>
  `/repositories/${repoId}/issues/${number}`;

/** An issue that has left its repository is an answer, since asking again would change nothing. */
export async function lookUp(rest: Rest, ref: IssueRef): Promise<IssueLookup> {
  let moved = false;
  try {
    const onRedirect = () => void (moved = true);
    const issue = await rest.json<Schema<"issue">>(issuePath(ref), { onRedirect });
    return moved
      ? { status: "transferred", ...toIssueLink(issue.url) }
      : { status: "found", issue: toIssue(issue, ref.repoId) };
  } catch (error) {
    const isOutOfReach = error instanceof UnusableRedirect || (moved && isRefusal(error));
    if (isOutOfReach && !isGone(error, "deleted")) return { status: "deleted", reason: "moved" };
    if (error instanceof GoneError) return { status: "deleted", reason: error.reason };
    throw error;
  }
}
