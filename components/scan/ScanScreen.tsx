import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { switchPassportInput } from "@/components/passenger/navigation";
import { BookingScanSheet } from "@/components/scan/BookingScanSheet";
import { CameraFeed } from "@/components/scan/CameraFeed";
import { CameraUnavailable } from "@/components/scan/CameraUnavailable";
import { PassportScanSheet } from "@/components/scan/PassportScanSheet";
import { ScanControls } from "@/components/scan/ScanControls";
import { ScanHeader } from "@/components/scan/ScanHeader";
import { Viewfinder } from "@/components/scan/Viewfinder";
import { THEME_COLORS } from "@/constants/colors";
import type { Passenger } from "@/domain/schemas/passenger";
import { useBookingScan } from "@/hooks/useBookingScan";
import { useCameraAccess } from "@/hooks/useCameraAccess";
import { type PassportScanParams, usePassportScan } from "@/hooks/usePassportScan";
import { useScanFilter } from "@/hooks/useScanFilter";
import { useAdapters, useServices } from "@/hooks/useServices";
import { ColorSchemeContext } from "@/hooks/useTheme";
import type { ScanMode } from "@/store/preferenceStore";

interface Props {
  params: PassportScanParams;
  title: string;
  voyageName: string;
  /** Defaults to the mode that the user last selected. */
  initialMode?: ScanMode;
  previousPassenger?: Passenger;
}

export function ScanScreen({ params, title, voyageName, initialMode, previousPassenger }: Props): ReactNode {
  const { haptics } = useAdapters();
  const { preferenceStore } = useServices();
  const isFocused = useIsFocused();
  const [mode, setMode] = useState(() => initialMode ?? preferenceStore.getState().scanMode);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const access = useCameraAccess();
  const bookingScan = useBookingScan(params.voyageId);
  const passportScan = usePassportScan(params);

  const isBookingSheetOpen = bookingScan.isTyping || bookingScan.result !== null;
  const isSheetOpen = isBookingSheetOpen || passportScan.result !== null;
  const activeMode = isSheetOpen || bookingScan.isBusy || passportScan.isBusy ? null : mode;
  const filter = useScanFilter({
    activeMode,
    previousPassenger,
    onBookingCode: bookingScan.submitCode,
    onMrzLines: passportScan.submitLines,
  });

  function selectMode(scanMode: ScanMode): void {
    haptics.playFeedback("selection");
    filter.resetFilter();
    setMode(scanMode);
    preferenceStore.setState({ scanMode });
  }

  return (
    <View style={styles.screen}>
      {isFocused ? <StatusBar style="light" /> : null}
      {access.isActive ? (
        <CameraFeed
          filter={filter}
          isCapturingMrz={activeMode === "mrz"}
          isTorchOn={isTorchOn}
          onError={access.reportFailure}
        />
      ) : null}
      <ColorSchemeContext value="dark">
        <ScanHeader
          title={title}
          hasTorch={access.isActive}
          isTorchOn={isTorchOn}
          onTorchChange={setIsTorchOn}
        />
        {access.unavailableReason ? (
          <CameraUnavailable reason={access.unavailableReason} access={access} />
        ) : (
          <Viewfinder
            mode={mode}
            notice={filter.notice}
            previousPassenger={previousPassenger}
            isSheetOpen={isSheetOpen}
            isUnmatched={bookingScan.result?.entries.length === 0 || passportScan.result !== null}
          />
        )}
        <ScanControls
          mode={mode}
          isModeFixed={params.passengerId !== undefined}
          onModeChange={selectMode}
          onTypePress={
            mode === "qr" ? bookingScan.startTyping : () => switchPassportInput("type-mrz", params)
          }
        />
      </ColorSchemeContext>
      {isBookingSheetOpen ? <BookingScanSheet scan={bookingScan} voyageName={voyageName} /> : null}
      <PassportScanSheet scan={passportScan} retryLabel="Scan again" onRetry={filter.resetFilter} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: THEME_COLORS.dark.card },
});
