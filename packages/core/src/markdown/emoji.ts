import { nameToEmoji } from "gemoji";

/** The colons of `kind:bug:ui` only divide it. */
const SHORTCODE = /:([\w+-]+):(?![a-z\d])/gi;

/** A label or a milestone as the website shows it: `:bug: defect` is `🐛 defect`. */
export function withEmoji(name: string): string {
  if (!name.includes(":")) return name;
  return name.replace(SHORTCODE, (written, code: string) =>
    Object.hasOwn(nameToEmoji, code) ? nameToEmoji[code]! : written,
  );
}
