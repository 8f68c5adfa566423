// Holds the backend's requests and the stand-in's replies against GitHub's OpenAPI description,
// then gives the backend each error that the description lists.
import { differencesOf, errorStatusesOf, findOperation } from "./openapi/description.mjs";
import { CALLS, exchangesInTrouble, exchangesOfTheDemo, openSmallApp } from "./openapi/scenes.mjs";

/** What the app should hear. Undefined is an answer: "deleted", or a token that is dead already. */
const MEANINGS = {
  400: ["invalid"],
  401: ["unauthorized"],
  403: ["forbidden"],
  404: ["not_found"],
  410: ["gone", undefined],
  422: ["invalid", undefined],
  503: ["upstream"],
};

const differences = new Set();
const note = (exchange, status, difference) =>
  differences.add(`${findOperation(exchange).name} (${status}): ${difference}`);

const exchanges = [...(await exchangesOfTheDemo()), ...(await exchangesInTrouble())];
for (const exchange of exchanges) {
  for (const difference of differencesOf(exchange)) note(exchange, exchange.status, difference);
}

let listedErrors = 0;
for (const call of CALLS) {
  const { api, github, exchanges: made } = openSmallApp();
  await call(api);
  for (const status of errorStatusesOf(made[0])) {
    github.fail({ status, times: 1, message: status === 410 ? "This issue was deleted" : "No" });
    const code = await call(api).then(
      () => undefined,
      (error) => error.code,
    );
    if (!MEANINGS[status]?.includes(code)) note(made[0], status, `the app hears ${code}`);
    listedErrors++;
  }
}

for (const difference of differences) console.error(difference);
const refusals = exchanges.filter(({ status }) => status > 299 && status !== 304);
console.log(
  `${CALLS.length} operations, ${exchanges.length} exchanges (${refusals.length} of them refused), ` +
    `${listedErrors} listed errors: ${differences.size} differences`,
);
process.exitCode = differences.size > 0 ? 1 : 0;
