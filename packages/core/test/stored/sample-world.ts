const DAY = 86_400_000;
/** The manual clock's start. This file imports nothing, so that an older release can load it too. */
const START = Date.parse("2027-01-06T09:00:00Z");
const ago = (days) => START - days * DAY;
const post = (days, author, body) => ({ author, body, createdAt: ago(days), updatedAt: ago(days) });

/** What GitHub held when the releases' samples were stored. 0.2.0 knew nothing of reviews. */
export const SAMPLE_REPOS = [
  {
    name: "acme/tool",
    pushedAt: ago(1),
    issues: [
      {
        ...post(
          9,
          "ana",
          "It CRASHES on start.\r\n\r\n```\r\n    std::vector  overflow\r\n```\r\n@bo",
        ),
        title: "Crash in the Café",
        labels: ["bug"],
        updatedAt: ago(7),
        comments: [post(8, "bo", "Can’t reproduce 🎉"), post(7, "ana", "程序崩溃了，Ошибка")],
      },
      {
        ...post(6, "bo", "Fixes the overflow."),
        title: "Check the size first",
        isPullRequest: true,
        updatedAt: ago(3),
        comments: [post(5, "ana", "Thanks")],
        reviews: [{ ...post(4, "cy", "Looks right, with one nitpick."), state: "APPROVED" }],
        conversations: [{ comments: [post(3, "cy", "Off by one?")] }],
      },
      { ...post(2, "cy", ""), title: "Add a dark theme", state: "closed" },
    ],
  },
  {
    name: "acme/site",
    pushedAt: ago(2),
    issues: [{ ...post(4, "ana", "The footer overflows."), title: "Footer" }],
  },
];
