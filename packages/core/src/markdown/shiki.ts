import { createShikiPrimitive } from "shiki/core";
import {
  createJavaScriptRegexEngine,
  defaultJavaScriptRegexConstructor,
} from "shiki/engine/javascript";
import theme from "shiki/themes/github-dark-default.mjs";
import { EncodedTokenMetadata, INITIAL, type StateStack } from "shiki/textmate";

import type { Clock } from "../scheduling/clock";
import type { Grammar } from "./grammars";

/** From `start` up to the next run, text has this colour. */
export interface ColorRun {
  start: number;
  color: string;
}

const SLICE_MS = 6;
/** Longer lines are data rather than code, and some patterns take very long on them. */
const LINE_LIMIT = 300;

/**
 * Translating a grammar's patterns takes hundreds of milliseconds, inside one call of the
 * tokenizer. So the engine gives up when a slice is over, and the line is tried again in the next.
 */
const OUT_OF_TIME = new Error("The slice is over.");
const translated = new Map<string, RegExp>();
let isSliceOver = () => false;

function translate(pattern: string): RegExp {
  let regExp = translated.get(pattern);
  if (!regExp) {
    regExp = defaultJavaScriptRegexConstructor(pattern);
    translated.set(pattern, regExp);
    if (isSliceOver()) throw OUT_OF_TIME;
  }
  return regExp;
}

const shiki = createShikiPrimitive({
  themes: [theme],
  langs: [],
  engine: createJavaScriptRegexEngine({ regexConstructor: translate, cache: null }),
});

/** Makes a function that colours the lines of one text, in order, and leaves frames free. */
export async function lineColorer(grammar: Grammar, clock: Clock) {
  const registration = await grammar.load();
  await clock.yield();
  shiki.loadLanguageSync({ ...registration, embeddedLangs: [] });
  const tokenizer = shiki.getLanguage(grammar.name);
  const {
    colorMap,
    theme: { fg },
  } = shiki.setTheme(theme.name!);
  let stack: StateStack = INITIAL;
  let sliceEnd = 0;

  return async function colorLine(line: string, offset: number): Promise<ColorRun[]> {
    if (line.length > LINE_LIMIT) return [{ start: offset, color: fg }];
    for (;;) {
      if (clock.now() >= sliceEnd) {
        await clock.yield();
        sliceEnd = clock.now() + SLICE_MS;
      }
      isSliceOver = () => clock.now() >= sliceEnd;
      try {
        const { tokens, ruleStack } = tokenizer.tokenizeLine2(line, stack);
        stack = ruleStack;
        return Array.from({ length: tokens.length / 2 }, (_, at) => ({
          start: offset + tokens[2 * at]!,
          color: colorMap[EncodedTokenMetadata.getForeground(tokens[2 * at + 1]!)]!,
        }));
      } catch (error) {
        if (error !== OUT_OF_TIME) throw error;
      }
    }
  };
}
