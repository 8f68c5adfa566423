import { z } from "zod";

import type { IssueRef } from "../contract/issue";
import { allOf, anyOf, flag, named, not } from "../filter/build";
import type { Filter } from "../filter/filter";
import { parseJson } from "../json";
import { firstRefs } from "../list-results/order";
import type { Node, Picture } from "../markdown/ast";
import { pictureSource } from "../markdown/pictures";
import { standInOriginOf } from "../markdown/place";
import { blocksOf } from "../markdown/plain-words";
import type { Pace } from "../scheduling/pacer";
import type { Session } from "../session/client";
import { postKey, postsOf } from "../thread/posts";
import { fileNameOf } from "./folder";

const postPictureSchema = z.object({
  url: z.string(),
  name: z.string(),
  /** An upload, which needs a signature if its repository is private. */
  attachmentId: z.string().optional(),
  post: z.string(),
});
const postPicturesSchema = z.array(postPictureSchema);
type PostPicture = z.infer<typeof postPictureSchema>;

export interface WantedPicture extends PostPicture {
  ref: IssueRef;
}

/**
 * A line for each open item: its digest, a tab, and the pictures that were found in it then. One
 * JSON text for thousands of items could not be read in slices.
 */
const FINDINGS_KEY = "offline-pictures.found";
const MAY_HOLD_PICTURE = /!\[|<img/i;
const LATEST_FIRST = { field: "updated", dir: "desc" } as const;

function picturesIn(node: Node): Picture[] {
  const inLine = ("spans" in node ? node.spans : []).flatMap(({ entity }) =>
    entity?.kind === "picture" ? entity.picture : [],
  );
  return [
    node.type === "gallery" ? node.pictures : inLine,
    ...node.children.map(picturesIn),
  ].flat();
}

/** Those that would load by themselves if the thread were opened. */
async function findPictures({ cache, account }: Session, ref: IssueRef, pace: Pace) {
  const [thread, repository] = [await cache.thread(ref), cache.repository(ref.repoId)];
  if (!thread || !repository) return [];
  const place = { repository, issueNumber: ref.number, standInOrigin: standInOriginOf(account) };
  const found: PostPicture[] = [];
  for (const post of postsOf(thread)) {
    await pace.breathe();
    if (!MAY_HOLD_PICTURE.test(post.body)) continue;
    const blocks = await pace.run(blocksOf(post.body));
    for (const { src } of blocks.flatMap(({ node }) => picturesIn(node))) {
      const { url, trusted, attachmentId } = pictureSource(src, place) ?? {};
      if (url && trusted)
        found.push({ url, name: fileNameOf(url), attachmentId, post: postKey(post) });
    }
  }
  return found;
}

/** Those that are unread or involve the user come first, and within each part the latest. */
async function openItems({ cache, account }: Session): Promise<IssueRef[]> {
  const roles = ["author", "assignee", "mention", "commenter", "requestedUser"] as const;
  const pressing = anyOf([flag("unread"), ...roles.map((role) => named(role, account.login))]);
  const matches = async (filter: Filter) => {
    const results = await cache.search(allOf([flag("open"), filter]), LATEST_FIRST);
    await results.finish();
    return firstRefs(results, results.length);
  };
  return [...(await matches(pressing)), ...(await matches(not(pressing)))];
}

/** They hold addresses from private posts, so they go when nothing keeps them up to date. */
export async function forgetFindings({ cache }: Session): Promise<void> {
  const [stored] = await cache.documents.read([FINDINGS_KEY]);
  if (stored !== undefined) await cache.documents.write([[FINDINGS_KEY, undefined]]);
}

/** The pictures of open items, each once, most wanted first. Only changed threads are read again. */
export async function wantedPictures(session: Session, pace: Pace): Promise<WantedPicture[]> {
  const { cache } = session;
  const [stored] = await cache.documents.read([FINDINGS_KEY]);
  const known = new Map<string, string>();
  for (const line of typeof stored === "string" ? stored.split("\n") : []) {
    const [digest = "", pictures = ""] = line.split("\t");
    known.set(digest, pictures);
  }

  const lines: string[] = [];
  const wanted = new Map<string, WantedPicture>();
  for (const ref of await openItems(session)) {
    await pace.breathe();
    const digest = Object.values(cache.digest(ref) ?? ref).join();
    const pictures =
      parseJson(known.get(digest), postPicturesSchema) ?? (await findPictures(session, ref, pace));
    lines.push(`${digest}\t${JSON.stringify(pictures)}`);
    for (const picture of pictures) {
      if (!wanted.has(picture.name)) wanted.set(picture.name, { ...picture, ref });
    }
  }
  const findings = lines.join("\n");
  if (findings !== (stored ?? "")) await cache.documents.write([[FINDINGS_KEY, findings]]);
  return Array.from(wanted.values());
}
