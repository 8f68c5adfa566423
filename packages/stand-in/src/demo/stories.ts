import type { Plot, Story } from "../generate/history";
import type { Random } from "../generate/random";
import { capital } from "../generate/words";
import { DEFAULT_VIEWER } from "../world/spec";
import { type Area, fence, type Project } from "./project";

type Line = Story["comments"][number];

/** What one story is about. */
interface Subject {
  random: Random;
  plot: Plot;
  project: Project;
  area: Area;
  part: string;
  setting: string;
  version: string;
}

const lower = (text: string) => text.replace(/^[A-Z](?=[a-z ])/, (letter) => letter.toLowerCase());
const says = (by: Line["by"], body: string): Line => ({ by, body });

/** Keeps some of the exchanges, in order, and ends as the item did. */
function conversation({ random, plot, version }: Subject, exchanges: Line[][]): Line[] {
  const liveliness = random.next() * 0.75;
  const lines = exchanges.filter(() => random.chance(liveliness)).flat();
  const endings = {
    open: [],
    completed: plot.isPullRequest
      ? ["Looks good, thank you!", "Merging. Nice work :rocket:"]
      : [`Released in ${version}. Thanks, everyone!`, `This is in the ${version} beta now :tada:`],
    not_planned: [
      "Closing, as this has gone quiet. Happy to reopen.",
      "We talked it over and will leave this as it is for now.",
    ],
    duplicate: [`Duplicate of #${random.between(1, plot.number - 1)}`],
  }[plot.outcome];
  return endings.length > 0 ? [...lines, says("maintainer", random.pick(endings))] : lines;
}

function bug(subject: Subject): Story {
  const { random, project, area, part, setting, version, plot } = subject;
  const symptom = random.pick(area.symptoms);
  const action = random.pick(area.actions);
  const regressed = random.chance(0.15);
  const trace = fence("text", project.trace(part, random.between(20, 480)));
  const picture = `![Screenshot]({assets}/screenshots/${random.pick(["1280x800", "1200x500", "600x1200", "900x900"])}/report-${plot.number}.svg)`;
  const frequency = random.pick(["every time", "about one time in three", "once or twice a day"]);
  const body = [
    `### What happened\n\n${symptom} after ${action} ${setting}. It happens ${frequency}${regressed ? ", and the previous release was fine" : ""}.`,
    `### Steps to reproduce\n\n1. Start from a clean install ${setting}\n2. Try ${action}\n3. Wait a few seconds`,
    ...(random.chance(0.4) ? [`### Logs\n\n${trace}`] : []),
    ...(random.chance(0.15) ? [picture] : []),
    `### Version\n\n${version}`,
  ];
  return {
    title: `${symptom} ${random.pick(["when", "after"])} ${action}${random.chance(0.45) ? ` ${setting}` : ""}`,
    body: body.join("\n\n"),
    labels: ["bug", ...(regressed ? ["regression"] : random.chance(0.2) ? ["needs repro"] : [])],
    type: "Bug",
    comments: conversation(subject, [
      [
        says(
          "maintainer",
          "Thanks for the report. Could you attach the log from right after it happens?",
        ),
        says("author", `Here it is:\n\n${trace}`),
      ],
      [says("other", `Same here ${random.pick(project.settings)}, on ${version}.`)],
      [
        says(
          "maintainer",
          `I can reproduce this. The ${part} assumes that nothing changes while ${action}.`,
        ),
      ],
      [
        says(
          "other",
          `A workaround until it is fixed: restart before ${action}. Not pretty, but it holds.`,
        ),
      ],
      [says("other", `I bisected it to ${random.hex(7)}, which touched the ${part}.`)],
      random.chance(0.3)
        ? [
            says(
              "other",
              `@${DEFAULT_VIEWER} could this be related to #${random.between(1, plot.number)}?`,
            ),
          ]
        : [],
    ]),
  };
}

function request(subject: Subject): Story {
  const { random, area, part, setting } = subject;
  const wish = random.pick(area.wishes) + (random.chance(0.6) ? ` ${setting}` : "");
  if (random.chance(0.25)) {
    return {
      title: random.pick([`Is there a way to ${wish}?`, `How do I ${wish}?`]),
      body: `I looked through the docs and found no way to ${wish}. Am I missing a setting? I am on ${subject.version}.`,
      labels: ["question"],
      type: null,
      comments: conversation(subject, [
        [
          says("maintainer", `Not yet. It would need a change to the ${part}.`),
          says("author", "Good to know, thanks for the quick answer."),
        ],
      ]),
    };
  }
  return {
    title: random.pick([capital(wish), `Add an option to ${wish}`, `Make it possible to ${wish}`]),
    body: `### The problem\n\nThere is no way to ${wish}, so I do it by hand ${random.pick(["every day", "for each release", "with a script"])}.\n\n### What I would like\n\nA setting for it, off by default.\n\n- [x] I searched for an existing request\n- [${random.pick([" ", "x"])}] I could work on this myself`,
    labels: [
      "enhancement",
      ...(random.chance(0.3) ? [random.pick(["good first issue", "help wanted"])] : []),
    ],
    type: "Feature",
    comments: conversation(subject, [
      [says("other", "This is the one thing keeping my team on our old setup :+1:")],
      [
        says(
          "maintainer",
          `I like it. Most of the work is in the ${part}; the rest is a setting and docs.`,
        ),
      ],
      [
        says("other", "I would like to try this. Any pointers?"),
        says(
          "maintainer",
          `Go ahead! Start with the tests of the ${part}, and open a draft early.`,
        ),
      ],
    ]),
  };
}

function dependencyUpdate({ random, project }: Subject): Story {
  const [major, minor] = [random.between(1, 19), random.between(0, 12)];
  const title = `Bump ${random.pick(project.dependencies)} from ${major}.${minor}.${random.between(0, 6)} to ${major}.${minor + 1}.0`;
  const body = `${title}.\n\n<details>\n<summary>Compatibility</summary>\n\nNo breaking changes are listed.\n</details>`;
  return {
    title,
    body,
    author: "updater[bot]",
    labels: ["dependencies"],
    type: null,
    comments: [],
  };
}

function change(subject: Subject): Story {
  const { random, plot, area, part } = subject;
  const { closes } = plot;
  const chore = random.pick([
    `Simplify the ${part}`,
    `Add tests for the ${part}`,
    `Speed up the ${part} by ${random.between(2, 9)}0%`,
    `Remove dead code from the ${part}`,
    `Cover ${random.pick(area.actions)} in the ${part} tests`,
    `Log what the ${part} does when ${random.pick(area.actions)}`,
  ]);
  const summary = closes
    ? `Closes #${closes.number}.`
    : `No change in behaviour. I came across this while reading the ${part}.`;
  return {
    title: closes?.type
      ? `${closes.type === "Bug" ? "fix" : "feat"}: ${lower(closes.title!)}`
      : chore,
    body: `${summary}\n\n### Checklist\n\n- [x] Tests pass locally\n- [${plot.outcome === "open" ? " " : "x"}] The changelog is updated`,
    labels: closes ? [] : ["chore"],
    type: null,
    comments: conversation(subject, [
      [
        says("maintainer", "Could you add a test that fails without this?"),
        says("author", `Added in ${random.hex(7)}.`),
      ],
      [says("other", `Tried this branch ${subject.setting} and it works for me.`)],
      [says("author", "Rebased on `main`. The failing check looks unrelated.")],
    ]),
  };
}

function tell(subject: Subject): Story {
  const { random, plot, area } = subject;
  if (plot.isPullRequest && !plot.closes && random.chance(0.3)) return dependencyUpdate(subject);
  const story = plot.isPullRequest
    ? change(subject)
    : random.chance(0.65)
      ? bug(subject)
      : request(subject);
  const areaLabel = plot.closes?.labels?.at(-1) ?? `area: ${area.name}`;
  return { ...story, labels: [...story.labels, areaLabel] };
}

const TRIES_FOR_A_NEW_TITLE = 8;

/** Writes the everyday issues and pull requests of a project, seldom with the same title twice. */
export function storyteller(random: Random, project: Project, versionAt: (plot: Plot) => string) {
  const titles = new Set<string>();
  return (plot: Plot): Story => {
    for (let tries = 1; ; tries++) {
      const area = random.pick(project.areas);
      const story = tell({
        random,
        plot,
        project,
        area,
        part: random.pick(area.parts),
        setting: random.pick(project.settings),
        version: versionAt(plot),
      });
      if (titles.has(story.title) && tries < TRIES_FOR_A_NEW_TITLE) continue;
      titles.add(story.title);
      return story;
    }
  };
}
