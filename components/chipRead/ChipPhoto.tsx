import { Image } from "expo-image";
import { type ReactNode, useState } from "react";
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { PressableArea } from "@/components/PressableArea";
import { Sheet } from "@/components/Sheet";
import { SheetHeading } from "@/components/SheetHeading";
import { FIXED_COLORS } from "@/constants/colors";
import { ICON_SIZE, RADIUS, SPACING } from "@/constants/layout";
import type { ChipPhotoState } from "@/hooks/useChipPhoto";

/** A passport photo is 35 × 45 mm. */
const ASPECT_RATIO = 35 / 45;
const FRAME_WIDTH = { narrow: 92, regular: 132 };
const MIN_REGULAR_WINDOW_WIDTH = 360;
const ENLARGED_WINDOW_FRACTION = 0.54;

/** `cachePolicy="none"` keeps the photo off the disk. `placeholder`, `useImage` and `loadAsync` would not. */
function UncachedPhoto({ uri, onError }: { uri: string; onError?: () => void }): ReactNode {
  return (
    <Image
      accessible
      alt="Chip photo"
      source={{ uri }}
      cachePolicy="none"
      contentFit="cover"
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function ChipPhoto({ photo }: { photo: ChipPhotoState }): ReactNode {
  const { width, height } = useWindowDimensions();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const frameStyle = [
    styles.frame,
    { width: width < MIN_REGULAR_WINDOW_WIDTH ? FRAME_WIDTH.narrow : FRAME_WIDTH.regular },
  ];

  if (photo.status === "decoding") {
    return (
      <View style={frameStyle}>
        <ActivityIndicator aria-label="Loading the photo" color={FIXED_COLORS.white} />
      </View>
    );
  }
  if (photo.status !== "decoded") {
    return (
      <View style={frameStyle}>
        <Icon name="image-outline" size={ICON_SIZE.xl} color={FIXED_COLORS.white} />
        <AppText
          variant="caption"
          font="semibold"
          isCentered
          maxFontSizeMultiplier={1.2}
          style={styles.message}
        >
          {photo.status === "missing" ? "No chip photo" : "Photo can’t be displayed"}
        </AppText>
      </View>
    );
  }
  return (
    <>
      <PressableArea label="Enlarge the chip photo" onPress={() => setIsEnlarged(true)} style={frameStyle}>
        <UncachedPhoto uri={photo.uri} onError={photo.onLoadError} />
        <View style={styles.badge}>
          <Icon name="expand" size={ICON_SIZE.sm} color={FIXED_COLORS.white} />
        </View>
      </PressableArea>
      {isEnlarged ? (
        <Sheet
          onClose={() => setIsEnlarged(false)}
          footer={<Button label="Close photo" variant="secondary" onPress={() => setIsEnlarged(false)} />}
        >
          <SheetHeading title="Chip photo" message="Compare it with the passenger. It is never saved." />
          <View style={[styles.enlarged, { height: height * ENLARGED_WINDOW_FRACTION }]}>
            <UncachedPhoto uri={photo.uri} />
          </View>
        </Sheet>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    overflow: "hidden",
    aspectRatio: ASPECT_RATIO,
    borderWidth: 3,
    borderColor: FIXED_COLORS.white,
    borderRadius: RADIUS.card,
    backgroundColor: FIXED_COLORS.scrim,
  },
  message: { paddingHorizontal: SPACING.xs, color: FIXED_COLORS.white },
  badge: {
    position: "absolute",
    right: SPACING.xs,
    bottom: SPACING.xs,
    padding: SPACING.xs + SPACING.xxs,
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.scrim,
  },
  enlarged: {
    alignSelf: "center",
    overflow: "hidden",
    maxWidth: "100%",
    aspectRatio: ASPECT_RATIO,
    borderRadius: RADIUS.hero,
  },
});
