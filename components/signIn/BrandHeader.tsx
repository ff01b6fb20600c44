import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Logo } from "@/components/Logo";
import { WaveBackground } from "@/components/WaveBackground";
import { FILLS } from "@/constants/colors";
import { APP_NAME } from "@/constants/labels";
import { CONTENT_COLUMN, EDGE_HEIGHT, RADIUS, SPACING } from "@/constants/layout";

/** The height that the form below needs. The header takes the rest, up to `MAX_HEIGHT`. */
const FORM_HEIGHT = 520;
const MAX_HEIGHT = 400;

export function BrandHeader(): ReactNode {
  const minHeight = Math.min(useWindowDimensions().height - FORM_HEIGHT, MAX_HEIGHT);
  return (
    <View style={[styles.corners, styles.edge]}>
      <View style={[styles.corners, styles.surface, { minHeight }]}>
        <WaveBackground height={120} />
        <View style={styles.content}>
          <Logo size={76} />
          <AppText variant="counter" style={[styles.text, styles.name]}>
            {APP_NAME}
          </AppText>
          <AppText style={styles.text}>Cruise boarding, online or not.</AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  corners: { borderBottomLeftRadius: RADIUS.sheet, borderBottomRightRadius: RADIUS.sheet },
  edge: { paddingBottom: EDGE_HEIGHT.hero, backgroundColor: FILLS.blue.edge },
  surface: { justifyContent: "center", overflow: "hidden", backgroundColor: FILLS.blue.surface },
  content: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.xxl, paddingVertical: SPACING.lg },
  name: { paddingTop: SPACING.lg },
  text: { color: FILLS.blue.content },
});
