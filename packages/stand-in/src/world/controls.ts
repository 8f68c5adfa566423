import type { Changes, IssueEdit } from "./changes";
import { found } from "./found";
import type { CommentRecord, IssueRecord } from "./records";
import { reviewControls } from "./review-controls";
import type {
  CommentSpec,
  EventSpec,
  IssueSpec,
  Reactions,
  RepoSpec,
  RepoTraits,
  Role,
} from "./spec";
import type { RepoRef, World } from "./world";

/** Reads and changes the world behind the app's back. Records are live: do not change them. */
export function worldControls(world: World, changes: Changes) {
  const repo = (ref: RepoRef) => found(world.findRepo(ref), `repository ${ref}`);
  const issue = (ref: RepoRef, number: number) => {
    changes.settle();
    return found(repo(ref).issues.get(number), `issue ${ref}#${number}`);
  };
  const comment = (ref: RepoRef, id: number) =>
    found(repo(ref).comments.byId.get(id), `comment ${id}`);

  return {
    viewer: world.viewer,
    repo,
    issue,
    repos: () => [...world.reposByName()],
    issues(ref: RepoRef): IssueRecord[] {
      changes.settle();
      return [...repo(ref).issues.values()];
    },
    comments: (ref: RepoRef): CommentRecord[] => [...repo(ref).comments.byId.values()],

    addRepo: (spec: RepoSpec) => world.addRepo(spec),
    renameRepo: (ref: RepoRef, name: string) => world.nameRepo(repo(ref), name),
    removeRepo: (ref: RepoRef) => world.removeRepo(repo(ref)),
    editRepo(ref: RepoRef, traits: Partial<RepoTraits>) {
      Object.assign(repo(ref).traits, traits);
    },
    setRole(ref: RepoRef, role: Role, login = world.viewer) {
      repo(ref).roles.set(login, role);
    },
    renameLabel: (ref: RepoRef, from: string, to: string) =>
      changes.renameLabel(repo(ref), from, to),

    createIssue: (ref: RepoRef, spec: IssueSpec = {}) => world.addIssue(repo(ref), spec),
    editIssue: (ref: RepoRef, number: number, edit: IssueEdit, actor?: string) =>
      changes.editIssue(issue(ref, number), edit, actor),
    deleteIssue: (ref: RepoRef, number: number) => changes.deleteIssue(issue(ref, number)),
    transferIssue(ref: RepoRef, number: number, target: RepoRef): IssueRecord {
      const moved = issue(ref, number);
      changes.transferIssue(moved, repo(target));
      return moved;
    },
    setReactions(ref: RepoRef, number: number, reactions: Reactions) {
      issue(ref, number).reactions = reactions;
    },
    /** As with a cross-reference, the item's `updated_at` stays. */
    addEvent(ref: RepoRef, number: number, spec: EventSpec) {
      issue(ref, number).events.push(world.build.event(spec, world.now()));
    },

    ...reviewControls(world, repo, issue),
    addComment: (ref: RepoRef, number: number, spec: string | CommentSpec) =>
      changes.addComment(issue(ref, number), spec),
    editComment: (ref: RepoRef, id: number, body: string) =>
      changes.editComment(repo(ref), comment(ref, id), body),
    deleteComment: (ref: RepoRef, id: number) => changes.deleteComment(repo(ref), comment(ref, id)),
  };
}
