import { z } from "zod";

import { takeTurns } from "../scheduling/concurrency";
import { grantSchema, type Grant } from "../contract/auth";
import { parseJson } from "../json";
import type { SecretStore } from "../storage/storage";

const secretSchema = z.object({ owner: z.string(), grant: grantSchema });

/** The grant names its account, because browser tabs share their storage but not their secrets. */
export function openGrantStore(secrets: SecretStore) {
  const inTurn = takeTurns();
  return {
    async read(owner: string): Promise<Grant | null> {
      const secret = parseJson(await secrets.read(), secretSchema);
      return secret?.owner === owner ? secret.grant : null;
    },
    write: (owner: string, grant: Grant) =>
      inTurn(() => secrets.write(JSON.stringify({ owner, grant }))),
    clear: () => inTurn(() => secrets.clear()),
  };
}
