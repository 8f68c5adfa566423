import { useSelector } from "@legendapp/state/react";
import { Image } from "expo-image";
import { useState } from "react";
import { useWindowDimensions } from "react-native";

import { useSession } from "@/state/session";

import { inLine } from "./in-line";

const SIZE = 18;

/** The character that an emoji's file is named after, unless the name leaves out its joiners. */
function glyphOf(url: string): string | undefined {
  const codePoint = /\/unicode\/([\da-f]{4,5})\.png/.exec(url)?.[1];
  return codePoint && `${String.fromCodePoint(parseInt(codePoint, 16))}\ufe0f`;
}

/** An image in the line for a known shortcode, and the shortcode as written for any other. */
export function Emoji({ shortcode }: { shortcode: string }) {
  const { directory } = useSession();
  const url = useSelector(() => {
    directory.revision$.get();
    return directory.emojiUrl(shortcode);
  });
  const [failedUrl, setFailedUrl] = useState<string>();
  const size = SIZE * useWindowDimensions().fontScale;

  const written = `:${shortcode}:`;
  if (url === undefined) return written;
  if (url === failedUrl) return glyphOf(url) ?? written;
  return (
    <Image
      source={url}
      alt={written}
      contentFit="contain"
      onError={() => setFailedUrl(url)}
      style={inLine(size, size)}
    />
  );
}
