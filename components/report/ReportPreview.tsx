import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { PdfFile } from "@/adapters/interfaces/pdfTools";
import type { ReportRequest } from "@/commands/reportCommands";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { PdfPages } from "@/components/report/PdfPages";
import { PdfProgress } from "@/components/report/PdfProgress";
import { Screen } from "@/components/Screen";
import { RADIUS, SCREEN_MARGIN, SPACING } from "@/constants/layout";
import { formatErrorMessage } from "@/hooks/formatErrorMessage";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useCommand } from "@/hooks/useCommand";
import { useReportPdf } from "@/hooks/useReportPdf";
import { useAdapters } from "@/hooks/useServices";
import { useTheme } from "@/hooks/useTheme";

const FAILURE_TITLE = "The PDF could not be made";

interface Props {
  header: ReactNode;
  request: ReportRequest;
  progressMessage: string;
}

export function ReportPreview({ header, request, progressMessage }: Props): ReactNode {
  const { colors } = useTheme();
  const { pdfTools } = useAdapters();
  const { pdfFile, error, setViewerError, retryCreation } = useReportPdf(request);
  const shareCommand = useCommand((_services, file: PdfFile) => pdfTools.sharePdf(file), {
    errorTitle: "PDF not shared",
  });
  useAnnouncement(error ? FAILURE_TITLE : pdfFile && "The PDF is ready");

  if (error) {
    return (
      <Screen header={header} footer={<Button label="Try again" icon="refresh" onPress={retryCreation} />}>
        <EmptyState icon="alert" fill="red" title={FAILURE_TITLE} message={formatErrorMessage(error)} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <Button
          label="Share PDF"
          icon="share-outline"
          disabledReason={pdfFile ? null : "The PDF is not ready yet"}
          onPress={() => pdfFile && shareCommand.run(pdfFile)}
        />
      }
    >
      <View style={[styles.frame, { backgroundColor: colors.inset }]}>
        {pdfFile ? (
          <PdfPages pdfFile={pdfFile} onError={setViewerError} />
        ) : (
          <PdfProgress kind={request.kind} message={progressMessage} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, marginHorizontal: SCREEN_MARGIN, marginBottom: SPACING.md, borderRadius: RADIUS.card },
});
