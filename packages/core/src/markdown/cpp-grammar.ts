import c from "shiki/langs/c.mjs";
import type { LanguageRegistration } from "shiki/types";

const words = (name: string, list: string) => ({
  name,
  match: `\\b(?:${list.replaceAll(" ", "|")})\\b`,
});

/** What C++ adds to C. */
const ADDITIONS = [
  words(
    "keyword.other.cpp",
    "auto class namespace using template typename public private protected virtual override final " +
      "friend explicit mutable operator new delete try catch throw noexcept constexpr consteval " +
      "constinit decltype concept requires co_await co_return co_yield static_assert static_cast " +
      "dynamic_cast const_cast reinterpret_cast",
  ),
  words("constant.language.cpp", "nullptr this"),
  { name: "entity.name.type.cpp", match: "\\b[A-Za-z_]\\w*(?=::)" },
  { name: "constant.numeric.cpp", match: "\\b\\d[\\da-fA-FxX]*(?:'[\\da-fA-F]+)+\\w*" },
  { name: "string.quoted.raw.cpp", begin: '\\bR"(\\w*)\\(', end: '\\)\\1"' },
];

/** Shiki's own C++ grammar is ten times the size of C's, and takes seven times as long to prepare. */
export const cpp: LanguageRegistration = {
  ...c[0]!,
  name: "cpp",
  scopeName: "source.cpp",
  injections: { "L:source.cpp - comment - string": { patterns: ADDITIONS } },
};
