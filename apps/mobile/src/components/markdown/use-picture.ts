import type { Picture } from "@issue-client/core/markdown/ast";
import { replyNamed } from "@issue-client/core/markdown/links";
import { pictureMemoryOf } from "@issue-client/core/markdown/picture-memory";
import { pictureFrame, pictureSource, SIGNATURE_LIFE } from "@issue-client/core/markdown/pictures";
import { issueUrl } from "@issue-client/core/thread/posts";
import { useSelector } from "@legendapp/state/react";
import { useQuery } from "@tanstack/react-query";
import type { ImageProps } from "expo-image";
import { use, useState } from "react";

import { viewPicture } from "@/components/image-viewer/viewed-picture";
import { useCacheValue } from "@/hooks/use-cache-value";
import { useSyncState } from "@/hooks/use-sync-state";
import { openExternal } from "@/lib/navigation";
import { offlinePicturesOf } from "@/lib/offline-pictures";
import { useSession } from "@/state/session";

import { useFollow, useLinkTarget } from "./links";
import { ScopeContext, textId, usePlace } from "./scope";

export type PictureState =
  | { status: "locating" | "offline" }
  | { status: "waiting"; host: string; onPress: () => void }
  | { status: "failed"; isLink: boolean; onPress: () => void }
  | { status: "shown"; image: ImageProps; isLink: boolean; onPress: () => void };

/** A private repository's upload is signed when it is shown, and the signature stays in memory. */
function useSignedUrl(attachmentId: string | undefined, offline: boolean) {
  const { api } = useSession();
  const { repoId, issueNumber, post } = use(ScopeContext);
  const reply = replyNamed(post);
  const isPrivate = useCacheValue((cache) => cache.repository(repoId)?.private ?? false);
  const isNeeded = isPrivate && attachmentId !== undefined && issueNumber !== undefined;
  const { data, isLoading } = useQuery({
    queryKey: ["attachments", repoId, issueNumber, post],
    queryFn: () => api.attachments({ repoId, number: issueNumber! }, reply?.id, reply?.kind),
    enabled: isNeeded && !offline,
    staleTime: SIGNATURE_LIFE,
    gcTime: SIGNATURE_LIFE,
    refetchOnWindowFocus: false,
  });
  const signedUrl = data?.find(({ id }) => id === attachmentId)?.signedUrl;
  return { signedUrl, signing: isNeeded && isLoading };
}

/** Whether and from where a picture loads, what a tap on it does, and the room that it takes. */
export function usePicture(picture: Picture) {
  const name = picture.alt || "Image";
  const session = useSession();
  const [memory, onDevice] = [pictureMemoryOf(session), offlinePicturesOf(session)];
  const scope = use(ScopeContext);
  const place = usePlace();
  const source = pictureSource(picture.src, place);
  const { url = "", host = "" } = source ?? {};
  const offline = useSyncState((state) => state.offline);
  const isListed = useSelector(onDevice.isListed);
  const storedUri = useSelector(() => onDevice.uriOf(url));
  const { signedUrl, signing } = useSignedUrl(
    isListed && !storedUri ? source?.attachmentId : undefined,
    offline,
  );
  const size = useSelector(() => memory.sizeOf(url));
  const allowed = useSelector(() => memory.isAllowed(textId(scope), host));
  const follow = useFollow(useLinkTarget(picture.href === picture.src ? undefined : picture.href));

  // A new signature or a change of connection is a reason to try again.
  const attempt = `${storedUri ?? signedUrl ?? url} ${offline}`;
  const [failedAttempt, setFailedAttempt] = useState<string>();

  const openOnGitHub = () => {
    const { readme, issueNumber, post } = scope;
    const page = readme?.htmlUrl ?? place.repository.htmlUrl;
    const fragment = replyNamed(post) ? `#${post}` : "";
    openExternal(issueNumber === undefined ? page : issueUrl(page, issueNumber) + fragment);
  };

  const stateOf = (): PictureState => {
    const isLink = follow !== undefined;
    const failed = { status: "failed", isLink, onPress: follow ?? openOnGitHub } as const;
    if (!source) return failed;
    if (!source.trusted && !allowed) {
      return { status: "waiting", host, onPress: () => memory.allow(textId(scope), host) };
    }
    if (!isListed || signing) return { status: "locating" };
    if (attempt === failedAttempt) return offline && !isLink ? { status: "offline" } : failed;
    const file = {
      source: { uri: storedUri ?? signedUrl ?? url, cacheKey: url },
      cachePolicy: storedUri || signedUrl ? "memory" : "memory-disk",
    } as const;
    return {
      status: "shown",
      image: {
        ...file,
        recyclingKey: url,
        contentFit: "contain",
        onLoad: (event) => memory.rememberSize(url, event.source),
        onError: () => (storedUri ? onDevice.discard(url) : setFailedAttempt(attempt)),
      },
      isLink,
      onPress: follow ?? (() => viewPicture({ ...file, accessibilityLabel: name })),
    };
  };

  return {
    name,
    state: stateOf(),
    frame: pictureFrame(picture, size),
    isKnown: size !== undefined,
  };
}
