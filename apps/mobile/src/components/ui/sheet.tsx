import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from "@gorhom/bottom-sheet";
import X from "lucide-react-native/icons/x";
import { createContext, useEffect, useRef, useState, type ReactNode } from "react";
import { Keyboard, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { colors, theme } from "@/constants/theme";

import { IconButton } from "./icon-button";
import { useSheetLayer } from "./sheet-stack";
import { Text } from "./text";

export const InSheetContext = createContext(false);

export interface SheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /**
   * A fitted sheet is as tall as its content, which it scrolls. A tall one fills the screen and
   * leaves the layout to its children: a `SheetScroll` or a list, and perhaps a footer.
   */
  size?: "fit" | "tall";
  /** Mounted afresh on each opening, at the app's root. Keep the state of inputs in here. */
  children: ReactNode;
}

export function Sheet(props: SheetProps) {
  // Stays mounted after `visible` turns false, until it has slid away.
  const [mounted, setMounted] = useState(props.visible);
  if (props.visible && !mounted) setMounted(true);
  return mounted ? <OpenSheet {...props} onGone={() => setMounted(false)} /> : null;
}

function OpenSheet({
  visible,
  onClose,
  onGone,
  title,
  subtitle,
  size = "fit",
  children,
}: SheetProps & { onGone: () => void }) {
  const modal = useRef<BottomSheetModal>(null);
  const layer = useSheetLayer(visible, onClose);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const gapAbove = insets.top + theme.space.md;
  // The library pushes a sheet off the screen if this changes, as it does on turning the phone.
  const [topInset] = useState(gapAbove);
  const tallest = height - Math.max(gapAbove, topInset);

  useEffect(() => {
    Keyboard.dismiss();
    if (visible) modal.current?.present();
    else modal.current?.dismiss();
  }, [visible]);

  const foot = { paddingBottom: insets.bottom + theme.space.md };
  const heading = (
    <View style={styles.heading}>
      <View style={styles.titles}>
        <Text role="heading" aria-level={1} variant="title" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" tone="secondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <IconButton label="Dismiss" kind="bare" tone="soft" glyph={X} onPress={onClose} />
    </View>
  );
  const dialog = {
    ...layer,
    role: "dialog",
    "aria-modal": true,
    "aria-label": title,
    onAccessibilityEscape: onClose,
  } as const;

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={topInset}
      maxDynamicContentSize={tallest}
      enableDynamicSizing={size === "fit"}
      snapPoints={size === "tall" ? [tallest] : undefined}
      keyboardBlurBehavior="restore"
      style={{
        marginHorizontal: Math.max(insets.left, insets.right, (width - theme.size.content) / 2),
      }}
      backgroundComponent={Background}
      handleComponent={Handle}
      backdropComponent={Backdrop}
      onDismiss={() => {
        if (visible) onClose();
        onGone();
      }}
    >
      <InSheetContext value>
        {size === "fit" ? (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View {...dialog} style={foot}>
              {heading}
              <View style={styles.content}>{children}</View>
            </View>
          </BottomSheetScrollView>
        ) : (
          <View {...dialog} style={[styles.tall, foot]}>
            {heading}
            {children}
          </View>
        )}
      </InSheetContext>
    </BottomSheetModal>
  );
}

/** The scrolling part of a tall sheet. */
export function SheetScroll({ children }: { children: ReactNode }) {
  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
      <View style={styles.content}>{children}</View>
    </BottomSheetScrollView>
  );
}

// The library's own parts announce themselves as sliders and buttons; the heading has a Dismiss button.
function Background() {
  return <View style={styles.background} />;
}

function Handle() {
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  );
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      style={[props.style, { backgroundColor: colors.scrim }]}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel="Dismiss the sheet"
    />
  );
}

const styles = StyleSheet.create(({ colors, radius, space }) => ({
  background: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
  },
  handle: { alignItems: "center", paddingTop: space.sm, paddingBottom: space.xs },
  grip: { width: 36, height: 4, borderRadius: 2, backgroundColor: colors.outline },
  heading: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.gutter,
    paddingRight: space.sm,
    paddingBottom: space.xs,
  },
  titles: { flex: 1 },
  // Rows add 14 of their own, which lines their icons up with the title.
  content: { paddingHorizontal: space.xs },
  tall: { flex: 1 },
}));
