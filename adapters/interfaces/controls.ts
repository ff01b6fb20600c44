import type { Ref } from "react";
import type { IsoDate } from "@/domain/dates";
import type { Stroke } from "@/domain/strokesSvg";

export type HapticFeedback = "selection" | "success" | "warning" | "error";

export interface Haptics {
  playFeedback(feedback: HapticFeedback): void;
}

/** Makes the keyboard, alerts and pickers follow the app's appearance. */
export interface SystemAppearance {
  setAppearance(appearance: "system" | "light" | "dark"): void;
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  /** Resolves to false if the user cancels or dismisses the dialog. */
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
  showMessage(title: string, message: string): void;
}

/** The picker is open while it is mounted. */
export interface DatePickerProps {
  title: string;
  initialDate: IsoDate;
  maximumDate?: IsoDate;
  onSelect(date: IsoDate): void;
  onDismiss(): void;
}

export interface SignaturePadHandle {
  clear(): void;
}

/** The pad is transparent and fills its parent. */
export interface SignaturePadProps {
  ref: Ref<SignaturePadHandle>;
  penColor: string;
  /** Called after each stroke with all strokes since the last `clear`. */
  onStrokesChange(strokes: Stroke[]): void;
}
