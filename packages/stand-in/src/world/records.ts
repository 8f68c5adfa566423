import type {
  CommentSpec,
  ConversationSpec,
  EventSpec,
  IssueSpec,
  MilestoneSpec,
  ReviewSpec,
} from "./spec";

/** Times in records are epoch milliseconds, in whole seconds. */
interface Stamps {
  createdAt: number;
  updatedAt: number;
}

export interface CommentRecord extends Required<Omit<CommentSpec, keyof Stamps>>, Stamps {
  issueNumber: number;
}

export interface ReviewRecord extends CommentRecord, Required<Pick<ReviewSpec, "state">> {}

export interface LineCommentRecord extends CommentRecord {
  reviewId: number | null;
  conversation: ConversationRecord;
}

export interface ConversationRecord extends Required<ConversationSpec> {
  /** Never empty. All but the first are replies to the first. */
  comments: LineCommentRecord[];
}

export interface MilestoneRecord extends Required<MilestoneSpec> {
  dueOn: number | null;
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
  reviews: ReviewRecord[];
  conversations: ConversationRecord[];
}

export const lineCommentsOf = ({ conversations }: IssueRecord): LineCommentRecord[] =>
  conversations.flatMap(({ comments }) => comments);

export interface LabelRecord {
  id: number;
  name: string;
  color: string;
  description: string | null;
}
