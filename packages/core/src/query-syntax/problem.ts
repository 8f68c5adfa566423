/** Something in a query or a condition that cannot be answered, in words for whoever typed it. */
export class QueryProblem extends Error {
  /** More typing could still make it right. */
  readonly unfinished: boolean;

  constructor(message: string, unfinished = false) {
    super(message);
    this.name = "QueryProblem";
    this.unfinished = unfinished;
  }
}

/** Returns the problem instead of throwing it. */
export function attempt<Result>(read: () => Result): Result | QueryProblem {
  try {
    return read();
  } catch (error) {
    if (error instanceof QueryProblem) return error;
    throw error;
  }
}
