import { readdirSync, readFileSync } from "node:fs";
import { dirname, join, sep } from "node:path";

import { expect, test } from "vitest";

const SOURCE = join(import.meta.dirname, "../src");
const MAP = readFileSync(join(import.meta.dirname, "../../../docs/architecture.md"), "utf8");

const table = MAP.split("## The core's folders")[1].split("\n## ")[0];
const folders = Array.from(table.matchAll(/^\| `([a-z-]+)`/gm), (match) => match[1]);
const files = readdirSync(SOURCE, { recursive: true }).filter((path) => path.endsWith(".ts"));

/** Files outside any folder come before them all. */
const rankOf = (path) => (path.includes(sep) ? folders.indexOf(path.split(sep)[0]) : -1);

test("the map in docs/architecture.md lists every folder of the core", () => {
  const present = readdirSync(SOURCE).filter((name) => !name.endsWith(".ts"));
  expect(folders.toSorted()).toEqual(present.toSorted());
});

test("a folder imports only from those above it in the map", () => {
  const againstTheMap = files.flatMap((file) =>
    Array.from(readFileSync(join(SOURCE, file), "utf8").matchAll(/(?:from |import\()"(\.[^"]+)"/g))
      .map((match) => join(dirname(file), match[1]))
      .filter((target) => rankOf(target) > rankOf(file))
      .map((target) => `${file} imports ${target}`),
  );
  expect(againstTheMap).toEqual([]);
});
