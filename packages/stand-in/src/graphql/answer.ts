import {
  buildSchema,
  type DocumentNode,
  executeSync,
  GraphQLError,
  type GraphQLSchema,
  parse,
  validate,
  visit,
} from "graphql";
import { z } from "zod";

import { type ApiContext, grantOf } from "../rest/gate";
import { canRead, isBarred } from "../rest/lookup";
import { idOfNode, siteOf } from "../rest/site";
import { SECOND } from "../time";
import { issueNode } from "./nodes";
import { type Reading, typedError } from "./reading";
import { SCHEMA } from "./schema";

const NODE_LIMIT = 100;
const CONNECTIONS_PER_POINT = 100;
const TIME_LIMIT = 10 * SECOND;
/** GitHub charges for a timeout, and does not say how much. */
const TIMEOUT_POINTS = 50;
const TIMED_OUT =
  "Something went wrong while executing your query. This may be the result of a timeout.";

const requestSchema = z.object({
  query: z.string(),
  variables: z.record(z.string(), z.unknown()).nullish(),
});

interface Prepared {
  document: DocumentNode;
  readsProjects: boolean;
}

let schema: GraphQLSchema | undefined;
/** A sync sends a few queries over and over, and validating one costs more than answering it. */
const prepared = new Map<string, Prepared>();

function prepare(types: GraphQLSchema, query: string): Prepared {
  const document = parse(query);
  const [mistake] = validate(types, document);
  if (mistake) throw mistake;
  let readsProjects = false;
  visit(document, {
    Field({ name }) {
      readsProjects ||= name.value === "projectItems";
    },
  });
  return { document, readsProjects };
}

const errorJson = ({ extensions, path, message }: GraphQLError) => ({
  type: extensions.type,
  path,
  message,
});

/** Whatever goes wrong past the token, the status is 200, unless the query takes too long. */
export async function answerGraphql(c: ApiContext): Promise<Response> {
  const { world, limits, settings, clock } = c.env;
  const grant = grantOf(c);
  const refuse = (error: GraphQLError) => c.json({ errors: [errorJson(error)] });

  const request = requestSchema.safeParse(await c.req.json().catch(() => null));
  if (!request.success)
    return refuse(new GraphQLError("A query attribute must be specified and must be a string."));
  const { query, variables } = request.data;
  schema ??= buildSchema(SCHEMA);
  try {
    if (!prepared.has(query)) prepared.set(query, prepare(schema, query));
  } catch (mistake) {
    return refuse(mistake as GraphQLError);
  }
  const { document, readsProjects } = prepared.get(query)!;
  if (readsProjects && !grant.scopes.some((scope) => /^(read:)?project$/.test(scope))) {
    const message =
      "Your token has not been granted the required scopes to execute this query. The 'number' field requires one of the following scopes: ['read:project']";
    return refuse(typedError("INSUFFICIENT_SCOPES", message));
  }

  const ids = variables?.ids;
  const time = Math.min(
    (Array.isArray(ids) ? ids.length : 0) * settings.queryTimePerItem,
    TIME_LIMIT,
  );
  limits.spendTime(grant.account, "graphql", time);
  if (time > 0) await new Promise<void>((done) => clock.after(time, done));
  if (time === TIME_LIMIT) {
    limits.spend(grant.account, "graphql", TIMEOUT_POINTS);
    return c.json({ data: null, errors: [{ message: TIMED_OUT }] }, 502);
  }

  const reading: Reading = {
    site: siteOf(c),
    nodeOf: (issue) => issueNode(reading, issue),
    isVisible: (issue) => canRead(world.repoOf(issue), grant) && !isBarred(world.repoOf(issue)),
    connections: 0,
  };
  function nodes({ ids }: { ids: string[] }) {
    if (ids.length > NODE_LIMIT) {
      throw typedError(
        "ARGUMENT_LIMIT",
        `You may not provide more than ${NODE_LIMIT} node ids; you provided ${ids.length}.`,
      );
    }
    return ids.map((id) => {
      const issue = world.issuesById.get(idOfNode(id) ?? 0);
      return issue && reading.isVisible(issue)
        ? reading.nodeOf(issue)
        : typedError("NOT_FOUND", `Could not resolve to a node with the global id of '${id}'`);
    });
  }
  const { data, errors } = executeSync({
    schema,
    document,
    rootValue: { nodes },
    variableValues: variables,
  });
  // The gate has taken the first point.
  limits.spend(
    grant.account,
    "graphql",
    Math.max(0, Math.round(reading.connections / CONNECTIONS_PER_POINT) - 1),
  );
  return c.json({ data, errors: errors?.map(errorJson) });
}
