import { fragmentsOf, LONG_THREADS } from "./support/long-threads";
import { expect, test } from "./support/test";
import { button, depthOf, stillness, thread, watchSettling } from "./support/thread";

for (const { name, present, repo, words } of LONG_THREADS) {
  test.describe(name, () => {
    test.skip(!present, "../shared/data/gui.json is not here");
    test.describe.configure({ timeout: 600_000 });

    test("a link to every tenth post lands on it, and stays there", async ({ page, launch }) => {
      const spec = repo();
      const app = await launch({ repos: [spec] });
      const settled = watchSettling(page);
      for (const issue of spec.issues) {
        for (const fragment of fragmentsOf(issue)
          .flat()
          .filter((_, at) => at % 10 === 9)) {
          const query = fragment.startsWith("issuecomment")
            ? fragment.replace("issuecomment-", "comment=")
            : `post=${fragment}`;
          const link = `/issue/${spec.name}/${issue.number}?${query}`;
          await app.goto(link);
          const post = page.locator(`#${fragment}`);
          const author = post.getByRole("heading").first();
          await expect(author, link).toBeInViewport();
          await settled();
          await expect(author, link).toBeInViewport({ ratio: 1 });
          // A line comment leaves room for its code. Else only the end keeps a post from the top.
          const room = fragment.startsWith("discussion") ? 150 : 10;
          const depth = async () =>
            (await button(page, "Jump to top").isVisible()) ? 0 : depthOf(post);
          await expect.poll(depth, link).toBeLessThan(room);
        }
      }
    });

    test("Find shows every match", async ({ page, launch }) => {
      const spec = repo();
      const app = await launch({ repos: [spec] });
      const settled = watchSettling(page);
      let steps = 0;
      for (const [at, word] of words.entries()) {
        const { number } = spec.issues[at % spec.issues.length];
        await app.goto(`/issue/${spec.name}/${number}`);
        await expect(page.getByTestId("issue-body")).toBeVisible();
        await expect(page.getByTestId("thread-gaps")).toHaveCount(0);
        await settled();
        await button(page, "Find in thread").click();
        await page.getByRole("textbox", { name: "Text to find" }).fill(word);
        const counter = page.getByTestId("find-count");
        await expect(counter).toHaveText(/^1\//);
        const read = async () => (await counter.textContent()).split("/").map(Number);
        const match = thread(page).getByTestId("current-match").last();
        for (let [step, count] = await read(); ; [step, count] = await read(), steps++) {
          await expect(match, `${word} ${step}`).toBeInViewport();
          await stillness(page, 5);
          await expect(match, `${word} ${step}`).toBeInViewport({ ratio: 0.9 });
          if (step === count) break;
          await button(page, "Next match").click();
          await expect(counter).not.toHaveText(`${step}/${count}`);
        }
      }
      expect(steps).toBeGreaterThan(30);
    });
  });
}
