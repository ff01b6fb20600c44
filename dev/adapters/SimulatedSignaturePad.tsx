import { type ReactNode, useImperativeHandle, useRef, useState } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import type { SignaturePadProps } from "@/adapters/interfaces/controls";
import type { StrokePoint } from "@/domain/strokesSvg";

/** Draws with the responder system, since a browser has no react-native-webview. */
export function SimulatedSignaturePad({ ref, penColor, onStrokesChange }: SignaturePadProps): ReactNode {
  const strokesRef = useRef<StrokePoint[][]>([]);
  const [pathData, setPathData] = useState("");

  useImperativeHandle(ref, () => ({
    clear() {
      strokesRef.current = [];
      setPathData("");
    },
  }));

  function addPoint(
    { nativeEvent: { locationX: x, locationY: y } }: GestureResponderEvent,
    pathCommand: "M" | "L"
  ): void {
    if (pathCommand === "M") {
      strokesRef.current.push([]);
    }
    strokesRef.current.at(-1)?.push({ x, y });
    setPathData((previous) => `${previous}${pathCommand}${x} ${y}`);
  }

  return (
    <View
      testID="signature-pad"
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => addPoint(event, "M")}
      onResponderMove={(event) => addPoint(event, "L")}
      onResponderRelease={() => onStrokesChange([...strokesRef.current])}
      style={styles.pad}
    >
      <Svg width="100%" height="100%" style={styles.drawing}>
        <Path
          d={pathData}
          fill="none"
          stroke={penColor}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { flex: 1, userSelect: "none" },
  drawing: { position: "absolute", pointerEvents: "none" },
});
