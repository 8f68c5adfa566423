/** The login of an account that an enterprise manages ends in `_` and its short code. */
const LOGIN = /[A-Za-z\d][A-Za-z\d-]{0,38}(?:_[A-Za-z\d]+)?/;
const TEAM = /\/[A-Za-z\d][\w-]*/;
/** Not inside an e-mail address, nor in a path, though `@ann/@bob` names two people. */
const SIGN = /@(?<![A-Za-z\d@]@|[A-Za-z\d]_@|(?<!@[\w-]{1,39})\/@)/;
/** Not the start of a longer name, a host's name or a path. */
const END = /(?![A-Za-z\d-]|[._][A-Za-z\d]|\/(?!@))/;

/** `@login` or `@org/team`. It has no flags and captures nothing, so it can be part of a pattern. */
export const MENTION = new RegExp(`${SIGN.source}${LOGIN.source}(?:${TEAM.source})?${END.source}`);

/** A person's mention while it is being typed: the sign and any start of a login. */
export const MENTION_START = /@[\w-]*/;

/** A team's mention looks like a scoped package's name, such as `@types/node`. */
export const isTeam = (name: string): boolean => name.includes("/");
