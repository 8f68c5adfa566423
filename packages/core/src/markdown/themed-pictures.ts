import type { Picture } from "./ast";
import type { Attributes } from "./html";

const THEME_FRAGMENT = /#gh-(dark|light)-mode-only$/;
const FOR_DARK = /^(?!\s*not\b).*prefers-color-scheme\s*:\s*dark/i;

/** The address in a `<source>` of a `<picture>`, if it is meant for a dark page. */
export function darkSourceOf(attributes: Attributes): string | undefined {
  if (!FOR_DARK.test(attributes.get("media") ?? "")) return;
  return /\S*[^\s,]/.exec(attributes.get("srcset") ?? "")?.[0];
}

/** The app is always dark. Undefined for a picture that is marked, or linked, as for a light page. */
export function forDarkPage(picture: Picture): Picture | undefined {
  const { src, href = "" } = picture;
  const theme = (THEME_FRAGMENT.exec(src) ?? THEME_FRAGMENT.exec(href))?.[1];
  return theme === "light" ? undefined : { ...picture, src: src.replace(THEME_FRAGMENT, "") };
}
