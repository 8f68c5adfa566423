import { Image } from "expo-image";
import { useState } from "react";
import { useWindowDimensions } from "react-native";

import { useDirectoryValue } from "@/hooks/use-directory-value";

import { inLine } from "./in-line";

const SIZE = 18;

/** The character that an emoji's file is named after, unless the name leaves out its joiners. */
function glyphOf(url: string): string | undefined {
  const codePoint = /\/unicode\/([\da-f]{4,5})\.\w+/.exec(url)?.[1];
  return codePoint && `${String.fromCodePoint(parseInt(codePoint, 16))}\ufe0f`;
}

/** An image in the line for a known shortcode, and the shortcode as written for any other. */
export function Emoji({ shortcode }: { shortcode: string }) {
  const url = useDirectoryValue((directory) => directory.emojiUrl(shortcode));
  const [failedUrl, setFailedUrl] = useState<string>();
  const size = SIZE * useWindowDimensions().fontScale;

  const written = `:${shortcode}:`;
  if (url === undefined) return written;
  if (url === failedUrl) return glyphOf(url) ?? written;
  return (
    <Image
      source={url}
      accessibilityLabel={written}
      contentFit="contain"
      onError={() => setFailedUrl(url)}
      style={inLine(size, size)}
    />
  );
}
