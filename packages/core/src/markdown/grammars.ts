import type { LanguageRegistration } from "shiki/types";

type Loader = () => Promise<{ default: LanguageRegistration[] }>;

/**
 * The common languages by Shiki's name, with the other names that people give their fences. PHP
 * and Ruby are left out: they import a dozen other grammars, 2 MB in all.
 */
const LANGUAGES: [name: string, aliases: string, load: Loader][] = [
  // The C++ grammar takes seven times as long to prepare, for little more colour.
  ["c", "h cpp c++ cc cxx hpp", () => import("shiki/langs/c.mjs")],
  ["csharp", "cs c#", () => import("shiki/langs/csharp.mjs")],
  ["css", "scss less", () => import("shiki/langs/css.mjs")],
  ["diff", "patch", () => import("shiki/langs/diff.mjs")],
  ["docker", "dockerfile", () => import("shiki/langs/docker.mjs")],
  ["go", "golang", () => import("shiki/langs/go.mjs")],
  ["java", "", () => import("shiki/langs/java.mjs")],
  ["json", "jsonc json5", () => import("shiki/langs/json.mjs")],
  ["kotlin", "kt", () => import("shiki/langs/kotlin.mjs")],
  ["python", "py python3", () => import("shiki/langs/python.mjs")],
  ["rust", "rs", () => import("shiki/langs/rust.mjs")],
  ["shellscript", "sh bash zsh shell", () => import("shiki/langs/shellscript.mjs")],
  ["sql", "", () => import("shiki/langs/sql.mjs")],
  ["swift", "", () => import("shiki/langs/swift.mjs")],
  ["toml", "", () => import("shiki/langs/toml.mjs")],
  ["tsx", "js jsx javascript mjs cjs", () => import("shiki/langs/tsx.mjs")],
  ["typescript", "ts", () => import("shiki/langs/typescript.mjs")],
  ["xml", "html svg vue", () => import("shiki/langs/xml.mjs")],
  ["yaml", "yml", () => import("shiki/langs/yaml.mjs")],
];

export interface Grammar {
  name: string;
  load: Loader;
}

export const GRAMMARS: ReadonlyMap<string, Grammar> = new Map(
  LANGUAGES.flatMap(([name, aliases, load]) =>
    `${name} ${aliases}`
      .trim()
      .split(" ")
      .map((alias) => [alias, { name, load }] as const),
  ),
);
