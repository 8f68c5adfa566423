import { allOf, anyOf, has, named, namesOf, not } from "../filter/build";
import type { NameField } from "../filter/filter";
import { QueryProblem } from "./problem";
import { choice, isAny, loginsMeant, people, saysMe, type Reading, type Values } from "./values";

export const reviewValues = choice({
  // Where reviews are required, GitHub's decision says so whether or not anyone has reviewed.
  none: anyOf([
    named("review", "none"),
    allOf([named("review", "required"), not(has("reviewedBy"))]),
  ]),
  ...namesOf("review", ["required", "approved", "changes_requested"]),
});

function isViewer(reading: Reading): boolean {
  const { login } = reading.context;
  const isOwn = (meant: string) => meant.toLowerCase() === login.toLowerCase();
  return saysMe(reading) || loginsMeant(reading.text, login).some(isOwn);
}

const requestedOfTeams = ({ context }: Reading) =>
  anyOf(context.teams().map((team) => named("requestedTeam", team)));

/** GitHub tells us the viewer's teams and nobody else's. */
export function reviewers(...fields: NameField[]): Values {
  const direct = people("reviewer", ...fields);
  return {
    ...direct,
    read(reading) {
      const filter = direct.read(reading);
      if (isAny(reading)) return anyOf([filter, has("requestedTeam")]);
      if (isViewer(reading)) return anyOf([filter, requestedOfTeams(reading)]);
      reading.notify(
        `Requests to the teams of “${reading.text}” are left out: only yours are known.`,
      );
      return filter;
    },
  };
}

export const teamMemberValues: Values = {
  offers: [{ value: "@me" }],
  read(reading) {
    if (!isViewer(reading)) throw new QueryProblem("Only your own teams are known. Use @me.");
    if (reading.context.teams().length === 0) reading.notify("No team of yours is known.");
    return requestedOfTeams(reading);
  },
};
