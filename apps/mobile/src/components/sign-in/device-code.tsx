import Copy from "lucide-react-native/icons/copy";
import ExternalLink from "lucide-react-native/icons/external-link";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { copyText } from "@/lib/clipboard";
import { openExternal } from "@/lib/navigation";

interface DeviceCodeProps {
  userCode: string;
  verificationUri: string;
  onCancel: () => void;
}

export function DeviceCode({ userCode, verificationUri, onCancel }: DeviceCodeProps) {
  return (
    <>
      <Card padded style={styles.card}>
        <Text variant="small" tone="secondary">
          Enter this code on the verification page
        </Text>
        <View style={styles.codeLine}>
          <Text selectable testID="user-code" maxFontSizeMultiplier={1.2} style={styles.code}>
            {userCode}
          </Text>
          <IconButton
            label="Copy the code"
            glyph={Copy}
            onPress={() => void copyText(userCode, "Code")}
          />
        </View>
        <Pill dot tone="amber" text="Waiting for approval" />
      </Card>
      <Button
        kind="primary"
        label="Open verification page"
        glyph={ExternalLink}
        onPress={() => openExternal(verificationUri)}
      />
      <Button kind="quiet" label="Cancel" onPress={onCancel} />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { alignItems: "center" },
  codeLine: { flexDirection: "row", alignItems: "center", gap: theme.space.sm },
  code: { fontFamily: theme.fonts.monoMedium, fontSize: 28, lineHeight: 36, letterSpacing: 1 },
}));
