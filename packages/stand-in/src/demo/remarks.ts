import type { Random } from "../generate/random";
import type { Remark, ReviewWriter } from "../generate/reviews";
import { fence, type Project } from "./project";

const SUMMARIES: Record<string, string[]> = {
  APPROVED: [
    "Tried it locally, and it does what it says.",
    "Clear and small. Thank you!",
    "Good to go once the checks pass.",
  ],
  CHANGES_REQUESTED: [
    "The approach is right, but this needs a test that fails without it.",
    "This changes the stored format, so it needs a migration first.",
  ],
  COMMENTED: [
    "A few small things, none of them blocking.",
    "I read it once through and left some notes.",
  ],
};

/** Settings files look alike in every language. */
const remarksOn = (part: string): Omit<Remark, "path">[] => [
  {
    code: [" retry:", "   backoff: exponential", "-  attempts: 3", "+  attempts: 30"],
    comments: [
      `Thirty would keep the ${part} busy for hours. Was this a typo?\n\n${fence("suggestion", "  attempts: 5")}`,
      "It was. Fixed, thanks.",
    ],
  },
  {
    code: [" limits:", "   queue: 500", "-  timeout: 10s", "+  timeout: 0"],
    comments: [
      "Does zero mean no limit here, or no waiting?",
      `No limit. The ${part} has a deadline of its own now.`,
      "Then a comment saying so would help the next reader.",
    ],
  },
  {
    code: [" logging:", "   format: json", "-  level: warn", "+  level: debug"],
    comments: [`Left over from testing?\n\n${fence("suggestion", "  level: warn")}`],
  },
  {
    code: [" cache:", "   size: 64MB", "+  prefetch: true"],
    comments: [
      `How much memory does the ${part} take with this on?`,
      "About 4 MB more at its peak.",
    ],
  },
];

/** Writes the reviews of a project's everyday pull requests. */
export function reviewer(random: Random, project: Project): ReviewWriter {
  return {
    summary: (_pull, state = "COMMENTED") => random.pick(SUMMARIES[state]!),
    remark({ labels }) {
      const area = project.areas.find(({ name }) => labels?.includes(`area: ${name}`));
      const part = random.pick((area ?? random.pick(project.areas)).parts);
      const path = `config/${part.toLowerCase().replaceAll(" ", "-")}.yaml`;
      return { path, ...random.pick(remarksOn(part)) };
    },
  };
}
