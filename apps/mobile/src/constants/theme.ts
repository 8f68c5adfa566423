export const colors = {
  page: "#191919",
  raised: "#202222",
  card: "#2A2A2A",
  selected: "#383838",
  code: "#0D0F13",
  hairline: "rgba(255, 255, 255, 0.08)",
  outline: "rgba(255, 255, 255, 0.18)",
  pressed: "rgba(255, 255, 255, 0.07)",
  scrim: "rgba(0, 0, 0, 0.5)",
  /** Behind the matches of a search. */
  match: "rgba(242, 184, 75, 0.3)",
  /** Behind a transparent image, so that both black and white lines show. */
  imageGround: "#8C8C8C",

  text: "#F2F2F2",
  secondary: "#9A9A9A",
  /** Secondary text on a selected row or a tint. */
  soft: "#B0B0B0",
  /** Text on the main button. */
  inverse: "#191919",

  mint: "#93E1B6",
  violet: "#B4A7E6",
  amber: "#F2B84B",
  blue: "#8CC7FF",
  red: "#FFB4A8",
  redFill: "#D84F4F",
} as const;

/** The colours that text and icons may take. */
export type Tone =
  | "text"
  | "secondary"
  | "soft"
  | "inverse"
  | "mint"
  | "violet"
  | "amber"
  | "blue"
  | "red";

export const theme = {
  colors,
  fonts: { mono: "GeistMono_400Regular", monoMedium: "GeistMono_500Medium" },
  space: { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, gutter: 18 },
  radius: { sm: 4, card: 8, field: 12, sheet: 18, round: 999 },
  size: { target: 44, content: 800, drawer: 320 },
} as const;

/** A six-digit hex colour, made translucent. */
export function tint(hex: string, opacity: number): string {
  return (
    hex +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, "0")
  );
}
