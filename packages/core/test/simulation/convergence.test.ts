import { expect, test, vi } from "vitest";

import { simulate } from "./simulate";

// Small, so that a few issues make many pages.
vi.mock("../../src/api/page-size", () => ({ PAGE_SIZE: 4 }));

const FIRST = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const COUNT = Number(process.env.SIMULATION_SEEDS ?? 200);

test.each(Array.from({ length: COUNT }, (_, index) => FIRST + index))(
  "sync converges with seed %i",
  async (seed) => {
    await expect(simulate(seed)).resolves.toBeUndefined();
  },
);

test("the simulation catches a listing that is forgotten before it is complete", async () => {
  function plantFault({ cache }) {
    const { putCheckpoint } = cache;
    cache.putCheckpoint = (repoId, text) => {
      const checkpoint = JSON.parse(text);
      const listedAt = checkpoint.listedAt ?? checkpoint.cursor;
      return putCheckpoint(repoId, JSON.stringify({ ...checkpoint, listings: [], listedAt }));
    };
  }
  const run = async () => {
    for (let seed = 1; seed <= 200; seed++) await simulate(seed, plantFault);
  };
  await expect(run()).rejects.toThrow("a cursor skipped changes");
});
