import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { FILLS, type FillName } from "@/constants/colors";
import { RADIUS } from "@/constants/layout";

interface Props {
  name: string;
  fill?: FillName;
  size: number;
}

function getInitials(name: string): string {
  const [firstInitial = "", ...otherInitials] = name.split(" ").map(([initial]) => initial);
  return (firstInitial + (otherInitials.at(-1) ?? "")).toUpperCase();
}

export function Avatar({ name, fill = "blue", size }: Props): ReactNode {
  const { surface, content } = FILLS[fill];
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: surface }]}>
      <AppText font="bold" allowFontScaling={false} style={{ color: content }}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.pill },
});
