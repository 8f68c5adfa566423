import { expect, test } from "vitest";

import { createMemoryStorage } from "../../src/storage/memory-storage";
import { viewOfScope } from "../../src/list-criteria/list-view";
import { filterLabel, openViews } from "../../src/list-criteria/views";

const BUGS = { op: "and", items: [{ field: "label", operator: "is", value: "bug" }] };
const OLDEST = { field: "created", dir: "asc" };

function launch(...savedNames) {
  const storage = createMemoryStorage();
  const views = openViews(storage.small("user"));
  for (const name of savedNames) views.saved.save(name, views.current());
  return { storage, views, restart: () => openViews(storage.restart().small("user")) };
}

const order = (views) => views.saved.all().map(({ position, name }) => `${position} ${name}`);
const label = (views) => filterLabel(views.current(), views.saved.all());

function narrow(views) {
  views.showScope(7);
  views.apply({ ...views.current(), root: BUGS });
  views.setText("crash");
  views.toggleChip("mine");
  views.setSort(OLDEST);
}
const NARROWED = { scope: 7, root: BUGS, text: "crash", chips: ["mine"], sort: OLDEST };

test("a restart restores the view", () => {
  const { views, restart } = launch();
  narrow(views);
  expect(restart().current()).toEqual({ ...NARROWED, savedId: null });
});

test("a saved filter brings back all that the list showed, after a restart too", () => {
  const { views, restart } = launch();
  narrow(views);
  const { id } = views.saved.save("  Triage ", views.current());
  views.clear();

  const again = restart();
  again.showSaved(again.saved.named("triage"));
  expect(again.current()).toEqual({ ...NARROWED, savedId: id });
  expect(label(again)).toBe("Triage");
  again.dropFilter();
  expect(again.current()).toEqual({ ...viewOfScope("all"), sort: OLDEST });
});

test("a saved filter is shown as edited once it asks for other items, and is not named once it is emptied", () => {
  const { views } = launch();
  views.setText("crash");
  views.showSaved(views.saved.save("Crashes", views.current()));
  views.setSort(OLDEST);
  expect(label(views)).toBe("Crashes");
  views.setText("freeze");
  expect(label(views)).toBe("Crashes (edited)");
  views.setText("crash ");
  expect(label(views)).toBe("Crashes");
  views.setText("");
  views.setText("freeze");
  expect(label(views)).toBeNull();
});

test("the chip describes the conditions that no other control shows", () => {
  const { views } = launch();
  narrow(views);
  expect(label(views)).toBeNull();
  const old = { field: "created", operator: "before", value: "2020-01-01" };
  views.apply({ ...views.current(), root: { op: "and", items: [...BUGS.items, old] } });
  expect(label(views)).toBe("label is bug and created before 2020-01-01");
  views.dropFilter();
  expect(views.current()).toMatchObject({ scope: 7, text: "crash", root: { items: [] } });
});

test("clearing stays in the repository or the view", () => {
  const { views } = launch();
  narrow(views);
  views.clear();
  expect(views.current()).toEqual({ ...viewOfScope(7), sort: OLDEST });
  views.showScope("assigned");
  views.setText("crash");
  views.clear();
  expect(views.current()).toEqual({ ...viewOfScope("assigned"), sort: OLDEST });
});

test("a view's query moves into the search field, and still narrows all that was typed", () => {
  const { views } = launch();
  views.showScope("review");
  views.setText("crash OR freeze");
  views.editScope();
  expect(views.current()).toMatchObject({
    scope: "all",
    chips: ["open"],
    text: "(crash OR freeze) review-requested:@me",
  });
});

test("choosing a sort overrides a typed one", () => {
  const { views } = launch();
  views.setText("crash sort:comments");
  views.setSort(OLDEST);
  expect(views.current()).toMatchObject({ text: "crash", sort: OLDEST });
});

test("saved filters are renamed, reordered, replaced in place and deleted", () => {
  const { views, restart } = launch("A", "B", "C", "D");
  const [a, b, c, d] = views.saved.all();
  views.saved.move(c.id, 0);
  views.saved.rename(a.id, "__proto__");
  views.saved.remove(d.id);
  views.saved.move(a.id, 99);
  expect(views.saved.save("b", NARROWED)).toMatchObject({ id: b.id, text: "crash" });
  expect(order(restart())).toEqual(["0 C", "1 b", "2 __proto__"]);
});

test("a refused change says why and changes nothing", () => {
  const { storage, views } = launch("A", "B");
  const [a] = views.saved.all();
  const empty = { op: "and", items: [{ field: "label", operator: "is", value: "" }] };
  expect(() => views.saved.rename(a.id, " b ")).toThrow("Another filter is called “B”");
  expect(() => views.saved.rename(a.id, " ")).toThrow("Give the filter a name");
  expect(() => views.saved.save("x".repeat(61), NARROWED)).toThrow("at most 60");
  expect(() => views.saved.save("C", { ...NARROWED, root: empty })).toThrow("needs a value");
  storage.fillAfter(0);
  expect(() => views.saved.save("C", NARROWED)).toThrow("out of storage");
  expect(order(views)).toEqual(["0 A", "1 B"]);
});

test("a full disk does not stop searching", () => {
  const { storage, views } = launch();
  storage.fillAfter(0);
  narrow(views);
  views.recent.add("crash");
  expect(views.current()).toMatchObject(NARROWED);
  expect(views.recent.all()).toEqual(["crash"]);
});

test("recent searches are kept latest first, once each, twelve at most", () => {
  const { views, restart } = launch();
  for (const query of [..."abcdefghijklmn", " c ", " "]) views.recent.add(query);
  views.recent.remove("m");
  expect(restart().recent.all().join("")).toBe("cnlkjihgfed");
});
