import type { LanguageRegistration } from "shiki/types";

type Loader = () => Promise<LanguageRegistration>;

/** The last is the language itself. Those that it embeds would take longer than they are worth. */
const last = ({ default: all }: { default: LanguageRegistration[] }) => all[all.length - 1]!;
const alone = ({ default: grammar }: { default: unknown }) => grammar as LanguageRegistration;

/**
 * The common languages by Shiki's name, with the other names that people give their fences. PHP
 * and Ruby come from Shiki's source of grammars, since its own import a dozen others, 2 MB in all.
 */
const LANGUAGES: [name: string, aliases: string, load: Loader][] = [
  ["c", "", () => import("shiki/langs/c.mjs").then(last)],
  ["cpp", "c++ cc cxx h hpp", () => import("./cpp-grammar").then(({ cpp }) => cpp)],
  ["csharp", "cs c#", () => import("shiki/langs/csharp.mjs").then(last)],
  ["css", "scss less", () => import("shiki/langs/css.mjs").then(last)],
  ["diff", "patch", () => import("shiki/langs/diff.mjs").then(last)],
  ["docker", "dockerfile", () => import("shiki/langs/docker.mjs").then(last)],
  ["go", "golang", () => import("shiki/langs/go.mjs").then(last)],
  ["java", "", () => import("shiki/langs/java.mjs").then(last)],
  ["json", "jsonc json5", () => import("shiki/langs/json.mjs").then(last)],
  ["kotlin", "kt", () => import("shiki/langs/kotlin.mjs").then(last)],
  ["php", "", () => import("tm-grammars/grammars/php.json").then(alone)],
  ["python", "py python3", () => import("shiki/langs/python.mjs").then(last)],
  ["ruby", "rb", () => import("tm-grammars/grammars/ruby.json").then(alone)],
  ["rust", "rs", () => import("shiki/langs/rust.mjs").then(last)],
  ["shellscript", "sh bash zsh shell", () => import("shiki/langs/shellscript.mjs").then(last)],
  ["sql", "", () => import("shiki/langs/sql.mjs").then(last)],
  ["swift", "", () => import("shiki/langs/swift.mjs").then(last)],
  ["toml", "", () => import("shiki/langs/toml.mjs").then(last)],
  ["tsx", "js jsx javascript mjs cjs", () => import("shiki/langs/tsx.mjs").then(last)],
  ["typescript", "ts", () => import("shiki/langs/typescript.mjs").then(last)],
  ["xml", "html svg vue", () => import("shiki/langs/xml.mjs").then(last)],
  ["yaml", "yml", () => import("shiki/langs/yaml.mjs").then(last)],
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
