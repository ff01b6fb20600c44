import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { RADIUS, SPACING } from "@/constants/layout";
import { MAX_BAR_FONT_SCALE } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";

interface Props {
  /** Shown below the signature line. */
  caption: string;
  hint: string | null;
  /** The transparent pad. It covers the line and the texts. */
  children: ReactNode;
}

export function SignatureFrame({ caption, hint, children }: Props): ReactNode {
  const borderStyle = { borderColor: useTheme().colors.border };
  return (
    <View style={[styles.frame, borderStyle]}>
      <AppText
        aria-live="polite"
        variant="secondary"
        color="secondaryText"
        isCentered
        style={styles.hint}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {hint}
      </AppText>
      <View style={[styles.signatureLine, borderStyle]}>
        <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {caption}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden", borderWidth: 2, borderStyle: "dashed", borderRadius: RADIUS.hero },
  hint: { position: "absolute", top: SPACING.xl, right: SPACING.lg, left: SPACING.lg },
  signatureLine: {
    position: "absolute",
    top: "60%",
    right: SPACING.xxl,
    left: SPACING.xxl,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
  },
});
