import { QueryProblem } from "./problem";
import { nameInAddress, type Values } from "./values";

const REFERENCE = /^(?:([\w./-]*)#)?([1-9]\d{0,14})$/;

/** One cached item: `#12`, `tool#12`, `acme/tool#12` or its address. */
export const similarValues: Values = {
  read({ text, context }) {
    const [, name = "", digits] = REFERENCE.exec(nameInAddress(text).normalize("NFKC")) ?? [];
    if (!digits) throw new QueryProblem("Name an item, such as #12 or owner/name#12.", true);
    const number = Number(digits);
    const ending = `/${name.toLowerCase()}`;
    const named = context
      .repositoriesWithItem(number)
      .filter(({ fullName }) => name === "" || `/${fullName.toLowerCase()}`.endsWith(ending));
    const [only, another] =
      named.length > 1 && named.some(isInView) ? named.filter(isInView) : named;
    if (!only) throw new QueryProblem("That item is not on this device.", true);
    if (another) {
      const example = `similar:${only.fullName}#${number}`;
      throw new QueryProblem(`Several repositories have one. Say which, as in ${example}.`);
    }
    return { kind: "similar", to: { repoId: only.id, number } };

    function isInView({ id }: { id: number }) {
      return id === context.repositoryInView();
    }
  },
};
