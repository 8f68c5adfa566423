import type { CommentSpec, EventSpec, IssueSpec } from "./spec";

/** Times in records are epoch milliseconds, in whole seconds. */
interface Stamps {
  createdAt: number;
  updatedAt: number;
}

export interface CommentRecord extends Required<Omit<CommentSpec, keyof Stamps>>, Stamps {
  issueNumber: number;
}

export interface EventRecord extends EventSpec {
  id: number;
  actor: string | null;
  createdAt: number;
}

export interface IssueRecord extends Required<Omit<IssueSpec, keyof Stamps>>, Stamps {
  repoId: number;
  closedAt: number | null;
  mergedAt: number | null;
  comments: CommentRecord[];
  events: EventRecord[];
}

export interface LabelRecord {
  id: number;
  name: string;
  color: string;
  description: string | null;
}
