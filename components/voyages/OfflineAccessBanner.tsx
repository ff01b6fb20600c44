import { hoursToMilliseconds } from "date-fns/hoursToMilliseconds";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Banner } from "@/components/Banner";
import { TextButton } from "@/components/TextButton";
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from "@/constants/layout";
import { formatTimestamp } from "@/formatting/dates";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useSession } from "@/hooks/useSession";
import { useSignInAgain } from "@/hooks/useSignInAgain";
import { useTheme } from "@/hooks/useTheme";

const WARNING_PERIOD_MS = hoursToMilliseconds(12);

/** Appears during the last `WARNING_PERIOD_MS` of the session's offline access. */
export function OfflineAccessBanner(): ReactNode {
  const { colors } = useTheme();
  const { offlineAccessEndsAtMs } = useSession();
  const currentTime = useCurrentTime();
  const { signInAgain, isRunning } = useSignInAgain();

  if (offlineAccessEndsAtMs - currentTime.getTime() > WARNING_PERIOD_MS) {
    return null;
  }
  return (
    <View style={styles.banner}>
      <Banner
        icon="time"
        tone="amber"
        title={`Offline access ends ${formatTimestamp(offlineAccessEndsAtMs, currentTime)}.`}
        message="Sign in again while you have a connection."
        trailing={
          isRunning ? (
            <ActivityIndicator color={colors.primary} style={styles.spinner} />
          ) : (
            <TextButton label="Sign in" onPress={signInAgain} />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.md },
  spinner: { width: MIN_TOUCH_SIZE },
});
