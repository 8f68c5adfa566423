import { z } from "zod";

import { takeTurns } from "../concurrency";
import { grantSchema, type Grant } from "../contract/auth";
import type { SecretStore } from "../storage/storage";
import { parseJson } from "../user/persisted";

const secretSchema = z.object({ owner: z.string(), grant: grantSchema });

export type GrantStore = ReturnType<typeof openGrantStore>;

/** The grant names its account, because browser tabs share their storage but not their secrets. */
export function openGrantStore(secrets: SecretStore) {
  const inTurn = takeTurns();
  return {
    async read(owner: string): Promise<Grant | null> {
      const secret = parseJson((await secrets.read()) ?? undefined, secretSchema);
      return secret?.owner === owner ? secret.grant : null;
    },
    write: (owner: string, grant: Grant) =>
      inTurn(() => secrets.write(JSON.stringify({ owner, grant }))),
    clear: () => inTurn(() => secrets.clear()),
  };
}
