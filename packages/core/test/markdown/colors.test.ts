import { expect, test } from "vitest";

import { systemClock } from "../../src/scheduling/clock";
import { colorsOf } from "../../src/markdown/colors";
import { GRAMMARS } from "../../src/markdown/grammars";

const colors = (language, text, start = 0, clock = systemClock) =>
  colorsOf({ text, language, width: 0 }, { start, end: text.length }, clock);

test("every grammar loads and colours", async () => {
  const text = 'FROM a\n+ x = f("b", 1) <p c="d">\n# e';
  for (const name of new Set(Array.from(GRAMMARS.values(), (grammar) => grammar.name))) {
    expect({ name, runs: (await colors(name, text)).length > 0 }).toEqual({ name, runs: true });
  }
});

test("a later piece knows that it is inside a comment, however often the work pauses", async () => {
  let time = 0;
  const hurried = { ...systemClock, now: () => (time += 100), yield: async () => {} };
  const text = "/* one\nreturn */ return";
  const [comment] = await colors("c++", text);
  const later = await colors("c++", text, text.indexOf("return"), hurried);
  expect(later[0].color).toBe(comment.color);
  expect(later.at(-1).color).not.toBe(comment.color);
});

test.each([
  ["cpp", "template <class T> void f() { g(nullptr); /* class */ }", ["template", "nullptr"]],
  ["php", "<?php\nforeach ($all as $one) echo 'hi';", ["foreach", "'hi'"]],
  ["rb", "def greet(name)\n  puts :hello unless name\nend", ["def", ":hello", "unless"]],
])("%s has colours of its own", async (language, text, words) => {
  const runs = await colors(language, text);
  const [plain] = await colors("c", "x");
  const colorOf = (word) => runs.findLast(({ start }) => start <= text.indexOf(word)).color;
  expect(words.filter((word) => colorOf(word) === plain.color)).toEqual([]);
});

test("an uncommon language gets no colours", async () => {
  expect(await colors("constructor", "a")).toEqual([]);
});
