import { expect, test } from "vitest";

import { viewOfScope } from "../../src/list-criteria/list-view";
import { resolveView } from "../../src/list-criteria/resolve";
import { viewsOf } from "../../src/list-criteria/views";
import { MINUTE } from "../../src/scheduling/clock";
import { withIncluded } from "../../src/user/settings";
import { syncedHarness } from "../support/harness";

const WORLD = {
  repos: [
    { name: "acme/tool", issues: [{ labels: ["bug"] }, { milestone: "3.2" }] },
    { name: "zed/site", issues: [{ labels: ["css"] }] },
  ],
};
const viewOf = (text, ...items) => ({ ...viewOfScope("all"), text, root: { op: "and", items } });
const is = (field, value) => ({ field, operator: "is", value });

async function outcome({ session, cache }, view) {
  await cache.ready;
  const { filter, notice } = resolveView(view, session);
  return [await cache.count(filter), notice];
}

test("filters follow a repository that is renamed, also while the app is closed", async () => {
  const app = await syncedHarness(WORLD);
  const { saved, showSaved } = viewsOf(app.session);
  saved.save("Typed", viewOf("repo:ACME/tool,zed/site"));
  showSaved(saved.save("Built", viewOf("", { op: "or", items: [is("repo", "acme/tool")] })));
  saved.save("Pasted", viewOf("https://github.com/acme/tool/milestone/1"));
  saved.save("Elsewhere", viewOf("https://github.com/zed/site/issues"));
  await app.clock.advance(MINUTE);
  app.github.renameRepo("acme/tool", "acme/hammer");
  app.restart();
  await app.sync();

  const views = viewsOf(app.session);
  const [typed, built, pasted, elsewhere] = views.saved.all();
  expect(await outcome(app, typed)).toEqual([3, null]);
  expect(await outcome(app, built)).toEqual([2, null]);
  expect(await outcome(app, pasted)).toEqual([1, null]);
  expect(elsewhere.text).toBe("https://github.com/zed/site/issues");
  expect(views.current()).toMatchObject({ root: built.root, savedId: built.id });
});

test("a condition's name that nothing has is pointed out", async () => {
  const app = await syncedHarness(WORLD);
  const present = viewOf("", is("label", "BUG"), is("type", "issue"), is("repo", "acme/tool"));
  expect(await outcome(app, present)).toEqual([1, null]);
  expect(await outcome(app, viewOf("", is("label", "defect")))).toEqual([
    0,
    "Nothing cached has the label “defect”.",
  ]);
  const lacking = viewOf("", { ...is("milestone", "v1"), operator: "isNot" });
  expect(await outcome(app, lacking)).toEqual([3, expect.stringContaining("“v1”")]);
});

test("a name in an excluded repository is not said to be absent from the cache", async () => {
  const app = await syncedHarness(WORLD);
  const { settings } = app.session;
  settings.set(withIncluded(settings.get(), [2], false));
  const leftOut = "zed/site is left out of sync, so it is not searched.";
  for (const [view, notice] of [
    [viewOf("repo:zed/site"), leftOut],
    [viewOf("repo:site"), leftOut],
    [viewOf("", is("repo", "zed/site")), leftOut],
    [viewOf("org:zed"), "The repositories of zed are left out of sync, so they are not searched."],
    [viewOf("label:css"), "Nothing in the synced repositories has the label “css”."],
  ]) {
    expect(await outcome(app, view)).toEqual([0, notice]);
  }
});
