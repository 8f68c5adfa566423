import { withEmoji } from "@issue-client/core/markdown/emoji";
import { Image } from "expo-image";
import { useState } from "react";
import { useWindowDimensions } from "react-native";

import { useDirectoryValue } from "@/hooks/use-directory-value";

import { inLine, useTallestInLine } from "./in-line";

const SIZE = 18;

/** An image in the line for a known shortcode, and the shortcode as written for any other. */
export function Emoji({ shortcode }: { shortcode: string }) {
  const url = useDirectoryValue((directory) => directory.emojiUrl(shortcode));
  const [failedUrl, setFailedUrl] = useState<string>();
  const size = Math.min(SIZE * useWindowDimensions().fontScale, useTallestInLine());

  const written = `:${shortcode}:`;
  if (url === undefined) return written;
  if (url === failedUrl) return withEmoji(written);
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
