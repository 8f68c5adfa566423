import { Image } from "expo-image";
import { Redirect, Stack } from "expo-router";
import ImageOff from "lucide-react-native/icons/image-off";
import X from "lucide-react-native/icons/x";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import { useEffect, useRef, useState } from "react";
import { View } from "react-native";

import { EmptyState } from "@/components/ui/empty-state";
import { Header } from "@/components/ui/header";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { colors } from "@/constants/theme";
import { goBack } from "@/lib/navigation";

import { forgetViewedPicture, viewedPicture } from "./viewed-picture";
import { Zoomable, type ZoomHandle } from "./zoomable";

const FILL = { flex: 1 };
const GROUND = { backgroundColor: colors.imageGround };

export function ImageViewerScreen() {
  const [picture] = useState(viewedPicture);
  useEffect(forgetViewedPicture, []);
  const [aspectRatio, setAspectRatio] = useState<number>();
  const [failed, setFailed] = useState(false);
  const zoom = useRef<ZoomHandle>(null);
  if (!picture) return <Redirect href="/" />;

  return (
    <Screen testID="image-viewer">
      {/* On iOS 26 a swipe anywhere would go back, in place of moving a zoomed image. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <Header
        title={picture.accessibilityLabel}
        slots={2}
        left={<IconButton label="Close" glyph={X} onPress={goBack} />}
        right={
          <>
            <IconButton
              label="Zoom out"
              glyph={ZoomOut}
              onPress={() => zoom.current?.zoomBy(1 / 2)}
            />
            <IconButton label="Zoom in" glyph={ZoomIn} onPress={() => zoom.current?.zoomBy(2)} />
          </>
        }
      />
      {failed ? (
        <EmptyState
          glyph={ImageOff}
          title="This image did not load"
          message="Check your connection, then open it again."
        />
      ) : (
        <Zoomable ref={zoom} aspectRatio={aspectRatio ?? 1}>
          <View style={[FILL, aspectRatio !== undefined && GROUND]}>
            <Image
              {...picture}
              contentFit="contain"
              allowDownscaling={false}
              onLoad={({ source }) => setAspectRatio(source.width / source.height || 1)}
              onError={() => setFailed(true)}
              style={FILL}
            />
          </View>
        </Zoomable>
      )}
    </Screen>
  );
}
