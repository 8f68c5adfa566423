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
import { idOfNode } from "../rest/site";
import { issueNode, type Reading } from "./nodes";
import { SCHEMA } from "./schema";

const NODE_LIMIT = 100;
const CONNECTIONS_PER_POINT = 100;

const requestSchema = z.object({
  query: z.string(),
  variables: z.record(z.string(), z.unknown()).nullish(),
});

interface Prepared {
  query: string;
  document: DocumentNode;
  readsProjects: boolean;
}

let schema: GraphQLSchema | undefined;
/** A sync sends one query over and over, and validating it costs more than answering it. */
let latest: Prepared | undefined;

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
  return { query, document, readsProjects };
}

const typedError = (type: string, message: string) =>
  new GraphQLError(message, { extensions: { type } });

const errorJson = ({ extensions, path, message }: GraphQLError) => ({
  type: extensions.type,
  path,
  message,
});

/** Whatever goes wrong past the token, the status is 200. */
export async function answerGraphql(c: ApiContext): Promise<Response> {
  const { world, limits } = c.env;
  const grant = grantOf(c);
  const refuse = (error: GraphQLError) => c.json({ errors: [errorJson(error)] });

  const request = requestSchema.safeParse(await c.req.json().catch(() => null));
  if (!request.success)
    return refuse(new GraphQLError("A query attribute must be specified and must be a string."));
  const { query, variables } = request.data;
  schema ??= buildSchema(SCHEMA);
  try {
    if (latest?.query !== query) latest = prepare(schema, query);
  } catch (mistake) {
    return refuse(mistake as GraphQLError);
  }
  if (latest.readsProjects && !grant.scopes.some((scope) => /^(read:)?project$/.test(scope))) {
    const message =
      "Your token has not been granted the required scopes to execute this query. The 'number' field requires one of the following scopes: ['read:project']";
    return refuse(typedError("INSUFFICIENT_SCOPES", message));
  }

  const reading: Reading = {
    world,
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
        ? issueNode(reading, issue)
        : typedError("NOT_FOUND", `Could not resolve to a node with the global id of '${id}'`);
    });
  }
  const { data, errors } = executeSync({
    schema,
    document: latest.document,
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
