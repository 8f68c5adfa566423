import { split } from "./words";

const MOODS = split(`quiet amber brisk lunar mossy rapid polar witty cobalt dusty fuzzy gentle hazel
  idle jolly keen misty nimble olive plucky rusty sleepy tidy velvet wired`);
const CREATURES = split(`otter heron lynx gecko finch badger koala marten newt orca panda quail
  raven stoat tapir vole wren yak ibis bison crane dingo egret`);

/** Logins that are plainly nobody's name. */
export function madeUpLogins(count: number): string[] {
  return Array.from({ length: count }, (_, index) => {
    const round = Math.floor(index / (MOODS.length * CREATURES.length));
    return `${MOODS[index % MOODS.length]}-${CREATURES[index % CREATURES.length]}${round || ""}`;
  });
}
