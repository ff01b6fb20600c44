import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "@/components/Icon";
import { FILLS, type FillName } from "@/constants/colors";
import { EDGE_HEIGHT } from "@/constants/layout";

interface Props {
  icon: IconName;
  fill: FillName;
  size?: number;
}

export function IconTile({ icon, fill, size = 40 }: Props): ReactNode {
  const { surface, edge, content } = FILLS[fill];
  const borderRadius = Math.floor(size / 3);
  return (
    <View style={[styles.edge, { width: size, height: size, borderRadius, backgroundColor: edge }]}>
      <View style={[styles.surface, { borderRadius, backgroundColor: surface }]}>
        <Icon name={icon} size={size / 2} color={content} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { paddingBottom: EDGE_HEIGHT.tile },
  surface: { flex: 1, alignItems: "center", justifyContent: "center" },
});
