import { describe, expect, it } from "vitest";

import { MINUTE, SECOND } from "../../src/scheduling/clock";
import { NEW_ISSUE, ON_4, POSTS, writer } from "./support";

const titled = (github, title) => github.issues(1).filter((issue) => issue.title === title);

describe("a new issue whose reply is lost while the lists lag", () => {
  async function lagging() {
    const tools = await writer();
    await tools.app.clock.advance(10 * MINUTE);
    tools.github.configure({ listLag: 8 * MINUTE });
    tools.drafts().edit(NEW_ISSUE, { title: "Crash" });
    return tools;
  }

  it("is found at once", async () => {
    const { github, send } = await lagging();
    github.loseReply({ match: POSTS, times: 1 });
    expect(await send(NEW_ISSUE)).toMatchObject({ status: "posted", ref: { number: 6 } });
  });

  it("is found by Retry, behind unlisted, deleted and hidden issues", async () => {
    const { app, github, send, sendInDoubt } = await lagging();
    for (let count = 0; count < 9; count++) github.createIssue(1, { title: "Other" });
    for (let number = 6; number <= 11; number++) github.deleteIssue(1, number);
    github.fail({ match: /issues\/1[34]$/, status: 404 });
    await sendInDoubt(NEW_ISSUE);
    app.restart();
    expect(await send(NEW_ISSUE)).toMatchObject({ status: "posted", ref: { number: 15 } });
    expect(titled(github, "Crash")).toHaveLength(1);
  });

  it("is found although a later issue is listed before it", async () => {
    const { app, github, send, sendInDoubt } = await lagging();
    await sendInDoubt(NEW_ISSUE);
    app.device.online = false;
    github.createIssue(1, { title: "Later" });
    await app.clock.advance(9 * MINUTE);
    github.addComment(1, 6, "Me too");
    app.device.online = true;
    await send(NEW_ISSUE);
    expect(titled(github, "Crash")).toHaveLength(1);
  });

  it("is posted by Retry within a minute, when it never arrived", async () => {
    const { app, github, send } = await lagging();
    github.disconnect({ match: POSTS, times: 1 });
    await send(NEW_ISSUE);
    const before = app.clock.now();
    expect((await send(NEW_ISSUE)).status).toBe("posted");
    expect(app.clock.now() - before).toBeLessThan(MINUTE);
    expect(titled(github, "Crash")).toHaveLength(1);
  });
});

describe("a comment that its issue counts and its list lacks", () => {
  /** Leaves comments with this text out of every list, until the returned function is called. */
  function unlist({ device }, text) {
    const { fetch } = device;
    device.fetch = async (url, init) => {
      const reply = await fetch(url, init);
      if (init.method !== "GET" || !url.includes("/comments") || reply.status !== 200) return reply;
      const page = await reply.json();
      const items = page.items.filter(({ body }) => body !== text);
      return Response.json({ ...page, items }, { headers: reply.headers });
    };
    return () => (device.fetch = fetch);
  }

  it("holds Retry back, and ends the draft once it is listed", async () => {
    const { app, github, drafts, send, posted } = await writer();
    drafts().edit(ON_4, { body: "ok" });
    const catchUp = unlist(app, "ok");
    github.loseReply({ match: POSTS, times: 1 });
    await send(ON_4);
    expect((await send(ON_4)).message).toMatch(/may already be posted/);
    await app.sync();

    catchUp();
    await app.sync();
    await app.clock.advance(SECOND);
    expect([posted(), drafts().list()]).toEqual([["ok"], []]);
  });

  it("holds nothing back for good, where the count is simply wrong", async () => {
    const { app, github, drafts, send, posted } = await writer();
    github.addComment(1, 4, "spam");
    unlist(app, "spam");
    drafts().edit(ON_4, { body: "ok" });
    github.disconnect({ match: POSTS, times: 1 });
    await send(ON_4);
    await app.clock.advance(16 * MINUTE);
    await send(ON_4);
    expect(posted()).toEqual(["spam", "ok"]);
  });
});
