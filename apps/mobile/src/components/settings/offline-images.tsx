import {
  PICTURE_BUDGET,
  type PictureProgress,
} from "@issue-client/core/offline-pictures/offline-pictures";
import { useSelector } from "@legendapp/state/react";
import Images from "lucide-react-native/icons/images";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Card, Divider, Section } from "@/components/ui/card";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { plural } from "@/lib/format";
import { offlinePicturesOf } from "@/lib/offline-pictures";
import { useSession } from "@/state/session";
import { orToast } from "@/state/toast";

/** Rounded up, so that something stored never reads as nothing. */
const megabytes = (bytes: number) => `${Math.ceil(bytes / 100_000) / 10} MB`;

function progressWords(progress: PictureProgress): string {
  switch (progress.step) {
    case "off":
      return "Images load when you open them.";
    case "no connection":
      return "Waiting for Wi-Fi or another unmetered connection.";
    case "after sync":
      return "Waiting for sync to finish.";
    case "fetching":
      return "Fetching…";
    case "failed":
      return "They could not be stored. The next sync tries again.";
    case "done":
      if (progress.missing === 0) return "Up to date.";
      return progress.isFull
        ? `Full. No room for ${progress.missing} more.`
        : `${progress.missing} more could not be fetched yet.`;
  }
}

export function OfflineImagesSection() {
  const pictures = offlinePicturesOf(useSession());
  const enabled = useSelector(pictures.isEnabled);
  const count = useSelector(() => pictures.usage().count);
  const bytes = useSelector(() => pictures.usage().bytes);
  const progress = useSelector(() => progressWords(pictures.progress()));
  return (
    <Section label="Offline">
      <Card>
        <Row
          role="switch"
          aria-checked={enabled}
          title="Keep images offline"
          subtitle="For open items. Unread ones and yours come first."
          glyph={Images}
          trailing={
            <View style={[styles.track, enabled && styles.on]}>
              <View style={[styles.knob, enabled && styles.knobOn]} />
            </View>
          }
          onPress={() => orToast(() => pictures.setEnabled(!enabled))}
        />
        <Divider />
        <View style={styles.usage}>
          <Text testID="image-space" variant="monoStrong">
            {megabytes(bytes)} of {megabytes(PICTURE_BUDGET)} · {plural(count, "image")}
          </Text>
          {count > 0 && <ProgressBar label="Space used" done={bytes} total={PICTURE_BUDGET} />}
          <Text variant="small" tone="secondary">
            {progress}
          </Text>
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create(({ colors, radius, space }) => ({
  track: { width: 46, padding: 3, borderRadius: radius.round, backgroundColor: colors.outline },
  on: { alignItems: "flex-end", backgroundColor: colors.mint },
  knob: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.soft },
  knobOn: { backgroundColor: colors.inverse },
  usage: { gap: space.sm, paddingHorizontal: 14, paddingVertical: 12 },
}));
