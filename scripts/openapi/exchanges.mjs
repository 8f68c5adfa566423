import { createHttpApi } from "../../packages/core/src/api/http-api.ts";
import { createHttpTransport } from "../../packages/core/src/api/transport.ts";
import { systemClock } from "../../packages/core/src/clock.ts";
import { createInMemoryBackend } from "../../packages/server/src/in-memory.ts";
import { DEMO_TEAM } from "../../packages/stand-in/src/demo/cast.ts";
import { demoRepos } from "../../packages/stand-in/src/demo/repos.ts";
import { API_PATH } from "../../packages/stand-in/src/paths.ts";

async function walk(list) {
  const items = [];
  let page;
  do {
    const { data } = await list({ page });
    items.push(...data.items);
    page = data.next;
  } while (page);
  return items;
}

async function callEveryRoute(api, github) {
  const since = "2020-01-01T00:00:00Z";
  await api.viewer();
  await api.teams();
  await api.emoji({ etag: (await api.emoji()).etag });
  for (const { id } of await walk(api.repositories)) {
    await Promise.all([api.collaborators(id), api.labels(id), api.readme(id)]);
    await walk((options) => api.commentFeed(id, { since, ...options }));
    const issues = await walk((options) => api.issues(id, { since, ...options }));
    for (const issue of issues.slice(0, 20)) {
      const [comment] = (await api.comments(issue)).data.items;
      await Promise.all([api.events(issue), api.issue(issue), api.attachments(issue, comment?.id)]);
    }
  }

  const triage = { labels: ["bug"], assignees: [github.viewer] };
  const created = await api.createIssue({ repoId: 1, title: "Title", body: "Body", ...triage });
  await api.createComment(created, { body: "Comment" });
  await api.updateIssue(created, { state: "closed", ...triage });
  github.deleteIssue(1, 1);
  github.transferIssue(1, 2, 2);
  for (const number of [1, 2]) await api.issue({ repoId: 1, number });
  await api.revokeToken();
}

/** Every REST call that the backend makes while an app uses all of its routes on the demo data. */
export async function recordExchanges() {
  const backend = createInMemoryBackend({ repos: demoRepos(Date.now()), teams: [DEMO_TEAM] });
  const { standIn } = backend;
  const answer = standIn.fetch;
  const exchanges = [];
  const jsonOf = async (message) => JSON.parse((await message.clone().text()) || "null");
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
  await callEveryRoute(
    createHttpApi((call) => transport({ ...call, token })),
    standIn.controls,
  );
  return exchanges;
}
