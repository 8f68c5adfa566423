import { hasErrorCode } from "../api/error";
import { createHttpApi } from "../api/http-api";
import { createHttpTransport, type Connection, type Transport } from "../api/transport";
import type { Grant } from "../contract/auth";
import { logFault } from "../faults";
import { MINUTE, sleep } from "../scheduling/clock";
import { withToken } from "./credentials";
import { isPassing } from "./device-flow";

const MOST_TRIES = 60;

/**
 * Has GitHub end a grant that the device has forgotten, trying each minute while that cannot get
 * through. `report` follows each try. Never rejects.
 */
export async function revoke(
  connection: Connection,
  grant: Grant | null,
  report: (ended: boolean) => void = () => {},
): Promise<void> {
  if (!grant) return;
  const transport = createHttpTransport(connection);
  for (let tries = 1; tries <= MOST_TRIES; tries++) {
    try {
      await endGrant(transport, grant);
      return report(true);
    } catch (error) {
      report(false);
      if (!isPassing(error)) return logFault("revoking a token", error);
      await sleep(connection.clock, MINUTE);
    }
  }
}

async function endGrant(transport: Transport, grant: Grant): Promise<void> {
  const revokeToken = ({ token }: Grant) =>
    createHttpApi(withToken(transport, token)).revokeToken();
  if (grant.refreshToken === null) return revokeToken(grant);

  // A refresh ends both tokens, even an expired one and with no client secret. Nobody keeps the
  // pair that it gives, so revoking that is only tidiness.
  try {
    const spare = await createHttpApi(transport).refreshGrant(grant.refreshToken);
    await Promise.allSettled([revokeToken(spare)]);
  } catch (error) {
    if (!hasErrorCode(error, "unauthorized")) throw error;
    await Promise.allSettled([revokeToken(grant)]);
  }
}
