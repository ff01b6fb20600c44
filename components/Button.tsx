import type { ReactNode } from "react";
import { ActivityIndicator, Pressable, StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { FILLS, type Fill, type ThemeColors } from "@/constants/colors";
import { BUTTON_HEIGHT, EDGE_HEIGHT, RADIUS, SPACING } from "@/constants/layout";
import { MAX_BAR_FONT_SCALE } from "@/constants/typography";
import { useScaledWindowWidth } from "@/hooks/useScaledWindowWidth";
import { useTheme } from "@/hooks/useTheme";

const VARIANT_FILLS = { primary: FILLS.blue, success: FILLS.green, destructive: FILLS.red };
const BUTTON_ICON_SIZE = 22;
/** In a narrower window, buttons that share a row show only their labels. */
const MIN_ICON_ROW_WIDTH = 360;

type ButtonVariant = keyof typeof VARIANT_FILLS | "secondary";

interface Props {
  label: string;
  /** Replaces `label` for screen readers. It must contain `label`, so that voice control finds the button. */
  accessibleName?: string;
  onPress: () => void;
  icon?: IconName;
  variant?: ButtonVariant;
  /** Disables the button. Screen readers speak this text; the screen must also show the reason. */
  disabledReason?: string | null;
  isBusy?: boolean;
  /** The button's share of the free width in a `ButtonRow`. */
  flexGrow?: number;
}

function getFill(variant: ButtonVariant, isDisabled: boolean, colors: ThemeColors): Fill {
  if (isDisabled) {
    return { surface: colors.inset, edge: colors.inset, content: colors.secondaryText };
  }
  return variant === "secondary"
    ? { surface: colors.card, edge: colors.border, content: colors.text }
    : VARIANT_FILLS[variant];
}

export function Button({
  label,
  accessibleName,
  onPress,
  icon,
  variant = "primary",
  disabledReason,
  isBusy = false,
  flexGrow,
}: Props): ReactNode {
  const hasRoomForIcon = useScaledWindowWidth() >= MIN_ICON_ROW_WIDTH || flexGrow === undefined;
  const isDisabled = Boolean(disabledReason);
  const { surface, edge, content } = getFill(variant, isDisabled, useTheme().colors);
  const borderColor = variant === "secondary" ? edge : surface;

  return (
    <Pressable
      role="button"
      aria-label={accessibleName ?? label}
      aria-busy={isBusy}
      accessibilityHint={disabledReason ?? undefined}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, { flexGrow }]}
    >
      {({ pressed }) => (
        <>
          <View style={[styles.edge, { backgroundColor: edge }]} />
          <View
            style={[styles.surface, { backgroundColor: surface, borderColor }, pressed && styles.pressed]}
          >
            <View style={[styles.content, isBusy && styles.hidden]}>
              {icon && hasRoomForIcon ? <Icon name={icon} size={BUTTON_ICON_SIZE} color={content} /> : null}
              <AppText
                variant="headline"
                isCentered
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={[styles.label, { color: content }]}
              >
                {label}
              </AppText>
            </View>
            {isBusy ? <ActivityIndicator color={content} style={StyleSheet.absoluteFill} /> : null}
          </View>
        </>
      )}
    </Pressable>
  );
}

/** Lays out buttons side by side, and wraps them when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  button: { maxWidth: "100%", paddingBottom: EDGE_HEIGHT.button },
  edge: {
    position: "absolute",
    top: EDGE_HEIGHT.button,
    right: 0,
    bottom: 0,
    left: 0,
    borderRadius: RADIUS.card,
  },
  surface: {
    flexGrow: 1,
    justifyContent: "center",
    minHeight: BUTTON_HEIGHT - EDGE_HEIGHT.button,
    padding: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  pressed: { transform: [{ translateY: EDGE_HEIGHT.button - 1 }] },
  content: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: SPACING.sm },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
