export interface Example {
  purpose: string;
  query: string;
}

/** What the empty search field offers, by topic. None needs a name that an account may lack. */
export const EXAMPLES: { topic: string; examples: Example[] }[] = [
  {
    topic: "Triage",
    examples: [
      { purpose: "Not looked at yet", query: "is:open is:issue no:label no:assignee" },
      { purpose: "Opened in the past week", query: "created:>@today-1w" },
      { purpose: "From newcomers", query: "is:open association:first_time_contributor,none" },
      { purpose: "Quiet for a year", query: "is:open updated:<@today-1y sort:updated-asc" },
      { purpose: "Most wanted", query: "is:open is:issue sort:reactions-+1" },
    ],
  },
  {
    topic: "Pull requests",
    examples: [
      { purpose: "Ready to merge", query: "is:open review:approved status:success draft:false" },
      { purpose: "Nobody has reviewed", query: "is:open review:none draft:false" },
      { purpose: "Yours that fail their checks", query: "is:open author:@me status:failure" },
      { purpose: "Merged in the past month", query: "merged:>@today-1m" },
    ],
  },
  {
    topic: "Words",
    examples: [
      { purpose: "An exact phrase", query: '"steps to reproduce"' },
      { purpose: "Either word, in the title", query: "(crash OR freeze) in:title" },
      { purpose: "One word without another", query: "error -windows" },
      { purpose: "Long discussions that you joined", query: "commenter:@me comments:>20" },
    ],
  },
];
