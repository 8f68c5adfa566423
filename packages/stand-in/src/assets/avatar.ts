import { hash } from "../hash";
import { box, svg } from "./svg";

/** Ground and figure. */
const PALETTES = [
  ["#24463c", "#93e1b6"],
  ["#3a3160", "#c3b5ff"],
  ["#54401a", "#f2c66d"],
  ["#1f3d5c", "#8cc7ff"],
  ["#5a2a2e", "#ffa99c"],
  ["#1d4a50", "#7fdde3"],
  ["#55294b", "#f5a3dc"],
  ["#3d4720", "#cbe37f"],
] as const;

/** A mirrored five-by-five pattern, like GitHub's default avatars. */
export function avatarImage(login: string): string {
  const bits = hash(login);
  const [ground, figure] = PALETTES[(bits >>> 20) % PALETTES.length]!;
  const cells = Array.from({ length: 25 }, (_, cell) => {
    const [row, column] = [Math.floor(cell / 5), cell % 5];
    const lit = cell === 12 || (bits >>> (row * 3 + Math.abs(column - 2))) & 1;
    return lit ? box(18 + column * 12, 18 + row * 12, 12.2, 12.2, figure) : "";
  });
  return svg(96, 96, box(0, 0, 96, 96, ground), ...cells);
}
