import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useTheme } from "@/hooks/useTheme";

export function SignatureThumbnail({ strokesSvg }: { strokesSvg: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <Image
      accessibilityLabel="Signature"
      source={{ uri: `data:image/svg+xml;base64,${btoa(strokesSvg)}` }}
      // The disk cache is not encrypted, and would outlive a sign-out.
      cachePolicy="none"
      contentFit="contain"
      contentPosition="right"
      tintColor={colors.text}
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  image: { width: 80, height: 40 },
});
