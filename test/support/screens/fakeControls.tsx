import { type ReactNode, useImperativeHandle } from "react";
import { View } from "react-native";
import type { DatePickerProps, SignaturePadProps } from "@/adapters/interfaces/controls";

/** Draw with `fireEvent(screen.getByTestId("signature-pad"), "strokesChange", strokes)`. */
export function FakeSignaturePad({ ref }: SignaturePadProps): ReactNode {
  useImperativeHandle(ref, () => ({ clear: jest.fn() }));
  return <View testID="signature-pad" />;
}

/** Pick with `fireEvent(screen.getByTestId("date-picker"), "select", date)`. */
export function FakeDatePicker({ title }: DatePickerProps): ReactNode {
  return <View testID="date-picker" aria-label={`${title} picker`} />;
}

export function FakeScreenCaptureGuard(): ReactNode {
  return <View testID="screen-capture-guard" />;
}
