import { errorOf } from "@issue-client/core/api/transport";
import { issueFactsSchema } from "@issue-client/core/contract/facts";
import { issueEventSchema, issueKey } from "@issue-client/core/contract/issue";
import { pageSchema } from "@issue-client/core/contract/replies";

/** The calls that only the app of 0.2.0 makes, and that the backend still answers. */
export function formerCalls(transport) {
  async function send(call) {
    const reply = await transport(call);
    const error = errorOf(reply);
    if (error) throw error;
    return reply;
  }

  return {
    async events(ref, { etag = undefined } = {}) {
      const path = `/issues/${issueKey(ref)}/events`;
      const reply = await send({ method: "GET", path, etag, resource: "core" });
      if (reply.status === 304) return { data: null, etag };
      return { data: pageSchema(issueEventSchema).parse(reply.json), etag: reply.etag };
    },
    async facts(body) {
      const reply = await send({ method: "POST", path: "/facts", body, resource: "graphql" });
      return issueFactsSchema.array().parse(reply.json);
    },
  };
}
