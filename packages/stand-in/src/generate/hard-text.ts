import type { Plot, Story } from "./history";
import type { Random } from "./random";
import type { ReviewWriter } from "./reviews";
import { split, Words } from "./words";

const CHINESE_SHARE = 0.1;
const BODY_CEILING = 130_000;
const COMMENT_CEILING = 400;

export const LABELS = [
  "bug",
  "enhancement",
  "needs triage",
  "question",
  "documentation",
  "good first issue",
  "performance",
  "help wanted",
  "regression",
  "dependencies",
  "area: ui",
  "area: build",
  "area: network",
  "platform: windows",
  "platform: macos",
  "platform: linux",
  "priority: high",
  "priority: low",
  "security",
  "chore",
  "wontfix",
];

const HEADINGS = ["Description", "Steps to reproduce", "Expected behavior", "Environment", "Logs"];
const EXTENSIONS = split("ts cpp py rs go java h json");
const HOSTS = split("docs.example.com example.org ci.example.net forum.example.com");
const SPEAKERS = ["maintainer", "author", "other"] as const;

interface Place {
  chinese: boolean;
  repoName: string;
  number: number;
}

/** Text that is as hard to search as real issues are, without having to make sense. */
export class HardText {
  private readonly words: Words;

  constructor(
    private readonly random: Random,
    private readonly logins: string[],
  ) {
    this.words = new Words(random);
  }

  story({ isPullRequest, closes, number }: Plot, repoName: string): Story {
    const { random, words } = this;
    const chinese = random.chance(CHINESE_SHARE);
    const place = { chinese, repoName, number };
    const scope = random.chance(0.3) ? `${words.stem()}: ` : "";
    const giant = random.chance(0.0005);
    const length = Math.min(
      BODY_CEILING,
      random.longTailed(giant ? 90_000 : 620, giant ? 0.3 : 1.1),
    );
    const commentCount = Math.min(COMMENT_CEILING, Math.floor(random.longTailed(2, 1.05)));
    return {
      title: scope + (chinese ? words.chineseClause() : words.phrase(random.between(4, 11))),
      body: random.chance(0.02)
        ? null
        : this.text(length, place) + (closes ? `\n\nFixes #${closes.number}` : ""),
      labels: [...new Set(random.several(random.between(0, 3), () => random.favour(LABELS)))],
      type: isPullRequest ? null : random.favour([null, "Bug", "Feature", "Task"]),
      comments: random.several(commentCount, () => ({
        by: random.pick(SPEAKERS),
        body: this.text(Math.min(60_000, random.longTailed(165, 1.1)), place),
      })),
    };
  }

  reviewWriter(repoName: string): ReviewWriter {
    const { random, words } = this;
    const post = (number = 1) =>
      this.text(Math.min(20_000, random.longTailed(120, 1)), { chinese: false, repoName, number });
    return {
      summary: ({ number }) => post(number),
      remark: ({ number }) => ({
        path: `src/${words.stem()}/${words.name()}.${random.favour(EXTENSIONS)}`,
        code: [
          ...this.lines(12, () => random.pick([" ", "+", "-"]) + this.codeLine()),
          `+${this.codeLine()}`,
        ],
        comments: this.lines(3, () => post(number)),
      }),
    };
  }

  private text(length: number, place: Place): string {
    const blocks: string[] = [];
    for (let left = length; left > 0; left -= blocks.at(-1)!.length)
      blocks.push(this.block(left, place));
    const text = blocks.join("\n\n");
    return this.random.chance(0.5) ? text.split("\n").join("\r\n") : text;
  }

  private block(room: number, place: Place): string {
    const { random } = this;
    const roll = room < 120 ? 1 : random.next();
    const most = Math.min(40, Math.ceil(room / 80));
    if (roll < 0.12) return ["```", ...this.lines(most, () => this.codeLine()), "```"].join("\n");
    if (roll < 0.2) return ["```text", ...this.lines(most, () => this.logLine()), "```"].join("\n");
    if (roll < 0.3) return `### ${random.pick(HEADINGS)}`;
    if (roll < 0.38) {
      const marker = random.pick(["-", "1.", "- [ ]", "- [x]", ">"]);
      return this.lines(4, () => `${marker} ${this.sentence(place)}`).join("\n");
    }
    if (roll < 0.4) return `<!-- ${this.sentence(place)} -->`;
    return this.lines(Math.min(4, most), () => this.sentence(place)).join(place.chinese ? "" : " ");
  }

  private lines(most: number, line: () => string): string[] {
    return this.random.several(this.random.between(1, most), line);
  }

  private sentence(place: Place): string {
    const { random, words } = this;
    const aside = random.chance(0.3) ? ` ${this.aside(place)} ` : "";
    if (place.chinese) return `${words.chineseClause()}，${aside}${words.chineseClause()}。`;
    const rest = random.several(random.between(2, 8), () => words.word()).join(" ");
    return (
      words.phrase(random.between(2, 9)) +
      (aside || random.pick([" ", " ", ", "])) +
      rest +
      random.favour([".", ".", "?", ":", "!"])
    );
  }

  private aside({ repoName, number }: Place): string {
    const { random, words } = this;
    const roll = random.next();
    if (roll < 0.35) return `\`${words.name()}${random.pick(["", "()"])}\``;
    if (roll < 0.45) return `\`--${words.stem()}-${words.stem()}\``;
    if (roll < 0.6) return `https://github.com/${repoName}/issues/${random.between(1, number)}`;
    if (roll < 0.7)
      return `https://${random.pick(HOSTS)}/${words.stem()}/${words.name()}#${words.stem()}`;
    if (roll < 0.76) return `#${random.between(1, number)}`;
    if (roll < 0.86) return `@${random.favour(this.logins)}`;
    if (roll < 0.93)
      return `v${random.between(0, 9)}.${random.between(0, 24)}.${random.between(0, 9)}`;
    return random.hex(random.pick([7, 40]));
  }

  private codeLine(): string {
    const { random, words } = this;
    const call = `${words.name()}(${words.stem()}, ${random.favour(["true", "0", "nullptr", '"utf-8"', "[]"])})`;
    const roll = random.next();
    if (roll < 0.4) return `  const ${words.stem()} = ${words.stem()}.${call};`;
    if (roll < 0.65) return `  if (!${call}) return ${words.name()};`;
    if (roll < 0.8) return `  std::vector<${words.stem()}> ${words.name()} = ${call};`;
    return `$ ${words.stem()} ${words.name()} --${words.stem()}=${random.between(1, 64)}`;
  }

  private logLine(): string {
    const { random, words } = this;
    if (random.chance(0.5)) {
      const file = `src/${words.stem()}/${words.name()}.${random.favour(EXTENSIONS)}`;
      return `    at ${words.name()} (${file}:${random.between(1, 900)})`;
    }
    const time = `${random.between(10, 23)}:${random.between(10, 59)}:${random.between(10, 59)}`;
    const address = random.chance(0.2) ? ` 0x${random.hex(8)}` : "";
    return `[${time}] ${random.favour(["INFO", "WARN", "ERROR"])} ${words.phrase(random.between(3, 7))}${address}`;
  }
}
