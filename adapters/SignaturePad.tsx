import { type ReactNode, useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";
import SignatureCanvas, { type SignatureViewRef } from "react-native-signature-canvas";
import type { SignaturePadProps } from "@/adapters/interfaces/controls";
import type { Stroke } from "@/domain/strokesSvg";

/** Removes the library's frame and buttons. */
const CANVAS_CSS = `
  body, .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {
    margin: 0; border: none; box-shadow: none; background: transparent;
  }
  .m-signature-pad--footer { display: none; }`;

function parseStrokes(pointGroupsJson: string): Stroke[] {
  const pointGroups: { points: Stroke }[] = JSON.parse(pointGroupsJson);
  return pointGroups.map(({ points }) => points);
}

export function SignaturePad({ ref, penColor, onStrokesChange }: SignaturePadProps): ReactNode {
  const canvasRef = useRef<SignatureViewRef>(null);
  useImperativeHandle(ref, () => ({ clear: () => canvasRef.current?.clearSignature() }));

  return (
    <SignatureCanvas
      ref={canvasRef}
      penColor={penColor}
      minWidth={1.5}
      maxWidth={3}
      minDistance={3}
      webStyle={CANVAS_CSS}
      style={styles.transparent}
      webviewContainerStyle={styles.transparent}
      webviewProps={{ startInLoadingState: false }}
      onEnd={() => canvasRef.current?.getData()}
      onGetData={(pointGroupsJson) => onStrokesChange(parseStrokes(pointGroupsJson))}
      // A reloaded web view is blank, so the strokes that it reported before are gone.
      onLoadEnd={() => onStrokesChange([])}
    />
  );
}

const styles = StyleSheet.create({
  transparent: { backgroundColor: "transparent" },
});
