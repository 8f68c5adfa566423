import { ApiError, hasErrorCode } from "@issue-client/core/api/error";

import { rateLimited, THROTTLED } from "../github/refusal";
import type { Rest } from "../github/rest";
import { readJson, unexpectedReply } from "../github/upstream";

interface GraphqlReply<Node> {
  data?: { nodes: (Node | null)[] } | null;
  errors?: { type?: string; message?: string }[];
  message?: string;
}

/** GitHub ends a query after 10 s, with whatever error its gateway has at hand. */
const QUERY_TIME_LIMIT_MS = 10_000;

/** These leave a null where the user may not look, and the rest of the reply stands. */
const PARTIAL_ERRORS = new Set(["NOT_FOUND", "FORBIDDEN"]);
const SIZE_ERRORS = new Set(["RESOURCE_LIMITS_EXCEEDED", "MAX_NODE_LIMIT_EXCEEDED"]);

export class MissingScope extends ApiError {
  constructor() {
    super({
      code: "forbidden",
      message: "No permission to read reviews and links. Sign in again and grant every scope.",
    });
  }
}

const tooMuch = () =>
  new ApiError({ code: "timeout", message: "GitHub could not answer for so much at once." });

/** The issues and pull requests that a query for `nodes` finds. */
export async function askForItems<Node extends { __typename: string }>(
  rest: Rest,
  query: string,
  variables: object,
): Promise<Node[]> {
  const waitedBefore = rest.upstream.waited;
  try {
    const nodes = await askForNodes<Node>(rest, query, variables);
    return nodes.filter(({ __typename }) => __typename === "Issue" || __typename === "PullRequest");
  } catch (error) {
    const wasEnded = rest.upstream.waited - waitedBefore >= QUERY_TIME_LIMIT_MS;
    throw wasEnded && hasErrorCode(error, "upstream") ? tooMuch() : error;
  }
}

/** Most failures, limits of both kinds included, can arrive with status 200. */
async function askForNodes<Node>(rest: Rest, query: string, variables: object): Promise<Node[]> {
  const reply = await rest.send("/graphql", { method: "POST", body: { query, variables } });
  const { data, errors = [], message } = readJson<GraphqlReply<Node>>(reply);
  const types = errors.map(({ type }) => type ?? "");
  // Any other error leaves a null that would pass for a deleted item or an empty list.
  if (data && types.every((type) => PARTIAL_ERRORS.has(type))) {
    return data.nodes.filter((node) => node !== null);
  }
  const isThrottled =
    reply.headers.has("retry-after") ||
    types.some((type) => type.startsWith("RATE_LIMIT")) ||
    THROTTLED.test([message, ...errors.map((error) => error.message)].join(" "));
  if (isThrottled) throw new ApiError(rateLimited(reply));
  if (types.includes("INSUFFICIENT_SCOPES")) throw new MissingScope();
  throw types.some((type) => SIZE_ERRORS.has(type)) ? tooMuch() : unexpectedReply();
}
