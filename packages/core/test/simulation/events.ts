import { DAY, MINUTE } from "../../src/scheduling/clock";

export const WORDS = ["amber", "birch", "cedar", "delta"];

/** A Lehmer generator: the same seed always gives the same run. */
export function createDice(seed: number) {
  let state = ((seed * 2_654_435) % 2_147_483_646) + 1;
  const below = (limit: number) => (state = (state * 48_271) % 2_147_483_647) % Math.max(limit, 1);
  return { below, pick: (items) => items[below(items.length)] };
}

/** What other people do on GitHub. They leave the user's own posts alone, which have to be counted. */
export function worldChanges(github, dice) {
  const removedBodies: string[] = [];
  let serial = 0;
  const text = () => ` ${dice.pick(WORDS)}${serial++}`;
  const someRepo = () => 1 + dice.below(3);
  const onOneOf = (list, change) => () => {
    const repoId = someRepo();
    const item = dice.pick(list(repoId));
    if (item) change(repoId, item);
  };
  const onIssue = (change) => onOneOf(github.issues, change);
  const onComment = (change) => onOneOf(github.comments, change);

  const onPullRequest = (change) =>
    onOneOf((repoId) => github.issues(repoId).filter(({ isPullRequest }) => isPullRequest), change);
  const onReview = (change) => onOneOf(github.reviews, change);
  const onLineComment = (change) => onOneOf(github.lineComments, change);

  const reviewing = [
    () => github.createIssue(someRepo(), { title: text(), isPullRequest: true }),
    onPullRequest((repoId, { number }) => github.addReview(repoId, number, { body: text() })),
    onReview((repoId, { id, body }) => github.editReview(repoId, id, body + text())),
    onReview((repoId, { id }) => github.deleteReview(repoId, id)),
    onPullRequest((repoId, { number }) => github.addLineComment(repoId, number, text())),
    onLineComment((repoId, { id }) => github.replyToLineComment(repoId, id, text())),
    onLineComment((repoId, { id, body }) => github.editLineComment(repoId, id, body + text())),
    onLineComment((repoId, { id }) => github.deleteLineComment(repoId, id)),
    onLineComment((repoId, { id }) =>
      github.editConversation(repoId, id, { resolved: dice.below(3) > 0 }),
    ),
    onIssue((repoId, { number }) =>
      github.addEvent(repoId, number, { event: "referenced", commitId: "a".repeat(40) }),
    ),
  ];
  const review = () => dice.pick(reviewing)();

  const changes = [
    review,
    review,
    review,
    review,
    () => github.createIssue(someRepo(), { title: text(), body: text() }),
    onIssue((repoId, { number }) =>
      github.editIssue(repoId, number, {
        state: dice.pick(["open", "closed"]),
        labels: [dice.pick(WORDS)],
      }),
    ),
    onIssue((repoId, { number }) => github.addComment(repoId, number, text())),
    onIssue((repoId, { number }) => github.addComment(repoId, number, text())),
    onIssue((repoId, { number, author, body, comments, isPullRequest }) => {
      if (author === github.viewer || isPullRequest) return;
      removedBodies.push(body ?? "", ...comments.map((comment) => comment.body));
      github.deleteIssue(repoId, number);
    }),
    onIssue((repoId, { number, author, isPullRequest }) => {
      if (author !== github.viewer && !isPullRequest)
        github.transferIssue(repoId, number, (repoId % 3) + 1);
    }),
    onComment((repoId, { id, body, author }) => {
      if (author !== github.viewer) github.editComment(repoId, id, body + text());
    }),
    onComment((repoId, { id, author }) => {
      if (author !== github.viewer) github.deleteComment(repoId, id);
    }),
    () => github.renameRepo(someRepo(), `acme/renamed${serial++}`),
    () => github.setRole(someRepo(), dice.pick(["none", "push", "push"])),
  ];
  return Object.assign(changes, { removedBodies });
}

/** What goes wrong on the way, and on the device. */
export function faults(app, dice, changes) {
  const { github, device } = app;
  const soon = () => ({ skip: dice.below(8), times: 1 + dice.below(2) });
  const betweenPages = () => github.before(soon(), () => dice.pick(changes)());
  const kill = () => device.storage.killAfter(dice.below(40));
  return [
    betweenPages,
    betweenPages,
    betweenPages,
    kill,
    kill,
    () => github.fail({ ...soon(), status: dice.pick([500, 502]) }),
    () => github.fail({ ...soon(), times: 5, status: 502 }),
    () => github.failPagesOver(1 + dice.below(2), { ...soon(), times: 4 }),
    () => github.refuseToken(soon()),
    () => github.disconnect(soon()),
    () => github.hang(soon()),
    () => github.loseReply(soon()),
    () => github.loseReply({ match: "POST /repos", times: 1, hang: dice.below(2) === 0 }),
    () => github.expireTokens(),
    () => dice.below(4) === 0 && github.revokeTokens(),
    () => github.setQuota(dice.below(10), { resetIn: 2 * MINUTE }),
    () => (device.clockError = dice.pick([0, 10 * MINUTE, -10 * MINUTE, 30 * DAY, -30 * DAY])),
    () => app.setOnline(dice.below(3) > 0),
  ];
}
