import { Random } from "../generate/random";
import { hash } from "../hash";
import { box, dot, svg } from "./svg";

const THEMES = {
  dark: { page: "#14171d", panel: "#1e232c", line: "#39414f", strong: "#aab4c5" },
  light: { page: "#ffffff", panel: "#f0f2f5", line: "#d3d8e0", strong: "#4b5565" },
};
type Theme = typeof THEMES.dark;

const ACCENTS = ["#4cc38a", "#6aa9ff", "#b497f5", "#f0b357"];
const ALARM = "#f2555a";

interface Area {
  x: number;
  y: number;
  width: number;
  height: number;
}

function textLines(random: Random, { x, y, width, height }: Area, fill: string): string[] {
  return random.several(Math.floor(height / 18), (row) =>
    box(x, y + row * 18, Math.round(width * (0.45 + 0.55 * random.next())), 6, fill, 3),
  );
}

function listRows(random: Random, { x, y, width, height }: Area, theme: Theme): string[] {
  const count = Math.floor(height / 52);
  const flagged = Math.min(2, count - 1);
  return random.several(count, (row) => {
    const top = y + row * 52;
    return [
      row === flagged ? box(x - 2, top - 2, width + 4, 48, ALARM, 10) : "",
      box(x, top, width, 44, theme.panel, 8),
      dot(x + 22, top + 22, 10, random.pick(ACCENTS)),
      box(
        x + 42,
        top + 12,
        Math.round((width - 60) * (0.3 + 0.4 * random.next())),
        7,
        theme.strong,
        3,
      ),
      box(
        x + 42,
        top + 26,
        Math.round((width - 60) * (0.5 + 0.5 * random.next())),
        6,
        theme.line,
        3,
      ),
    ].join("");
  });
}

/** A steady line, and one that climbs away from it. */
function chart(random: Random, { x, y, width, height }: Area, theme: Theme): string[] {
  const series = (stroke: string, level: (progress: number) => number) => {
    const points = random.several(41, (step) => {
      const value = level(step / 40) + 0.05 * random.next();
      return `${Math.round(x + (width * step) / 40)},${Math.round(y + height * (1 - value))}`;
    });
    return `<polyline points="${points.join(" ")}" fill="none" stroke="${stroke}" stroke-width="2.5" stroke-linejoin="round"/>`;
  };
  return [
    ...random.several(5, (row) => box(x, y + (height * row) / 4, width, 1, theme.line)),
    series(ACCENTS[0]!, () => 0.14),
    series(ALARM, (progress) => 0.2 + 0.72 * progress ** 1.6),
  ];
}

/**
 * A made-up window of any shape: a phone's when it is tall, a chart when the name says so, and
 * light when the name says that.
 */
export function screenshotImage(name: string, width: number, height: number): string {
  const random = new Random(hash(name));
  const theme = name.includes("light") ? THEMES.light : THEMES.dark;
  const tall = height > width;
  const isChart = name.includes("chart");
  // Drawn at one width and scaled, so that details keep their proportions at any size.
  const across = tall ? 300 : 520;
  const down = Math.min(4000, (across * height) / width);
  const sidebar = tall || isChart ? 0 : 130;
  const content = {
    x: sidebar + 16,
    y: 48,
    width: across - sidebar - 32,
    height: Math.max(0, down - 62),
  };
  const shapes = [
    box(0, 0, across, down, theme.page),
    box(0, 0, across, 32, theme.panel),
    box(across / 2 - 40, 13, 80, 7, theme.strong, 3),
    ...(tall
      ? []
      : [ALARM, ACCENTS[3]!, ACCENTS[0]!].map((fill, index) => dot(18 + index * 16, 16, 5, fill))),
    box(0, 33, sidebar, down, theme.panel),
    ...(sidebar ? textLines(random, { ...content, x: 16, width: sidebar - 32 }, theme.line) : []),
    ...(isChart ? chart : listRows)(random, content, theme),
  ];
  return svg(width, height, `<g transform="scale(${width / across})">`, ...shapes, "</g>");
}

/** Rolling hills under a sun, to head a README. */
export function bannerImage(name: string): string {
  const random = new Random(hash(name));
  const hills = ["#245247", "#2f7360", "#4aa383", "#93e1b6"].map((fill, layer) => {
    const level = () => 130 + layer * 48 + random.between(-45, 45);
    const curve = `M0 ${level()} C250 ${level()} 350 ${level()} 520 ${level()} S860 ${level()} 1000 ${level()}`;
    return `<path d="${curve} V340 H0 Z" fill="${fill}"/>`;
  });
  return svg(
    1000,
    340,
    box(0, 0, 1000, 340, "#15262b"),
    dot(random.between(600, 860), 95, 52, "#f2c66d"),
    ...hills,
  );
}
