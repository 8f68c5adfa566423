import { createHttpApi } from "../../packages/core/src/api/http-api.ts";
import { createHttpTransport } from "../../packages/core/src/api/transport.ts";
import { systemClock } from "../../packages/core/src/scheduling/clock.ts";
import { createInMemoryBackend } from "../../packages/server/src/in-memory.ts";
import { formerCalls } from "../../packages/server/test/support/former-calls.ts";
import { API_PATH } from "../../packages/stand-in/src/paths.ts";

const jsonOf = async (message) => JSON.parse((await message.clone().text()) || "null");

/** A signed-in app over a fresh stand-in. `exchanges` fills with the backend's REST calls. */
export function openRecordedApp(options) {
  const backend = createInMemoryBackend(options);
  const { standIn } = backend;
  const answer = standIn.fetch;
  const exchanges = [];
  standIn.fetch = async (request) => {
    const { pathname, searchParams } = new URL(request.url);
    const sent = await jsonOf(request);
    const response = await answer(request);
    exchanges.push({
      method: request.method,
      path: pathname.slice(API_PATH.length),
      query: searchParams,
      sent,
      status: response.status,
      received: await jsonOf(response),
    });
    return response;
  };

  const { token } = standIn.controls.issueToken();
  const transport = createHttpTransport({ ...backend, clock: systemClock });
  const signed = (call) => transport({ ...call, token });
  const api = { ...createHttpApi(signed), ...formerCalls(signed) };
  return { api, github: standIn.controls, exchanges };
}
