import type { NodeOf, Picture } from "@issue-client/core/markdown/ast";
import { isSmall } from "@issue-client/core/markdown/pictures";
import { Image } from "expo-image";
import CloudOff from "lucide-react-native/icons/cloud-off";
import ImageDown from "lucide-react-native/icons/image-down";
import ImageOff from "lucide-react-native/icons/image-off";
import { Text as InlineText, View, type StyleProp, type ViewStyle } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon, type Glyph } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";

import { inLine, useTallestInLine } from "./in-line";
import { InlineLink } from "./links";
import { usePicture, type PictureState } from "./use-picture";

const FILL = { width: "100%", height: "100%" } as const;

export function Gallery({ node, style }: { node: NodeOf<"gallery">; style: StyleProp<ViewStyle> }) {
  return (
    <View
      style={[styles.gallery, styles[node.align ?? "left"], node.continued && styles.next, style]}
    >
      {node.pictures.map((picture, index) => (
        <Figure key={index} picture={picture} />
      ))}
    </View>
  );
}

function Figure({ picture }: { picture: Picture }) {
  const { name, state, frame, isKnown } = usePicture(picture);
  const small = isSmall(picture);
  const width = frame.width ?? "100%";
  const shape = { width, maxWidth: "100%", aspectRatio: frame.aspectRatio } as const;

  if (state.status === "locating") return <View style={[styles.loading, shape]} />;
  if (state.status !== "shown") return <Placeholder state={state} name={name} small={small} />;
  return (
    <Touchable
      role={state.isLink ? "link" : "button"}
      aria-label={name}
      onPress={state.onPress}
      style={[styles.figure, { width }]}
    >
      <View style={[small || isKnown ? styles.loaded : styles.loading, shape]}>
        <Image {...state.image} accessibilityLabel="" style={FILL} />
      </View>
    </Touchable>
  );
}

type Missing = Exclude<PictureState, { status: "shown" }>;

function explain(state: Missing): { glyph: Glyph; message: string } {
  if (state.status === "waiting") return { glyph: ImageDown, message: `Load from ${state.host}` };
  if (state.status === "failed") {
    return { glyph: ImageOff, message: state.isLink ? "Open the link" : "Open on GitHub" };
  }
  return { glyph: CloudOff, message: "Shows when online" };
}

function Placeholder({ state, name, small }: { state: Missing; name: string; small: boolean }) {
  const { glyph, message } = explain(state);
  const onPress = "onPress" in state ? state.onPress : undefined;
  const content = (
    <View style={small ? styles.chip : styles.card}>
      <Icon glyph={glyph} size={small ? 14 : 18} tone="secondary" />
      <View style={small ? styles.name : styles.words}>
        <Text variant="small" tone="soft" numberOfLines={1}>
          {name}
        </Text>
        {!small && (
          <Text variant="small" tone={onPress ? "blue" : "secondary"}>
            {message}
          </Text>
        )}
      </View>
    </View>
  );
  const frame = small ? styles.figure : styles.wide;
  return onPress ? (
    <Touchable aria-label={`${name}: ${message}`} onPress={onPress} style={frame}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={`${name}: ${message}`} style={frame}>
      {content}
    </View>
  );
}

/** A badge or an icon among words. */
export function InlinePicture({ picture }: { picture: Picture }) {
  const { name, state, frame } = usePicture(picture);
  const tallest = useTallestInLine();
  const onPress = "onPress" in state ? state.onPress : undefined;
  if (state.status !== "shown") return <InlineLink onPress={onPress}>[{name}]</InlineLink>;
  const width = Math.min(frame.width ?? Infinity, tallest * frame.aspectRatio, 240);
  return (
    <InlineText role="link" onPress={onPress}>
      <Image
        {...state.image}
        accessibilityLabel={name}
        style={inLine(width, width / frame.aspectRatio)}
      />
    </InlineText>
  );
}

const styles = StyleSheet.create(({ colors, radius, space }) => {
  const outlined = {
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
  } as const;
  return {
    gallery: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.xs },
    next: { paddingTop: space.xs },
    left: { justifyContent: "flex-start" },
    center: { justifyContent: "center" },
    right: { justifyContent: "flex-end" },
    figure: { maxWidth: "100%" },
    wide: { width: "100%" },
    loaded: { borderRadius: radius.sm, overflow: "hidden" },
    loading: { borderRadius: radius.sm, overflow: "hidden", backgroundColor: colors.raised },
    // In a narrow table cell, the words go below the icon.
    card: {
      ...outlined,
      flexWrap: "wrap",
      columnGap: 10,
      padding: space.sm,
      borderRadius: radius.card,
    },
    chip: {
      ...outlined,
      gap: 6,
      paddingHorizontal: space.sm,
      paddingVertical: 3,
      borderRadius: radius.sm,
    },
    name: { flexShrink: 1 },
    words: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
  };
});
