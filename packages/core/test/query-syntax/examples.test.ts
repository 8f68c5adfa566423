import { expect, test } from "vitest";

import { EXAMPLES } from "../../src/query-syntax/examples";
import { parse } from "./support";

test.each(EXAMPLES.flatMap(({ examples }) => examples))(
  "$query is read without remark",
  ({ query }) => {
    expect(parse(query)).toMatchObject({ error: null, notices: [] });
  },
);
