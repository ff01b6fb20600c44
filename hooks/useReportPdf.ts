import { useQuery } from "@tanstack/react-query";
import { useEffect, useId, useState } from "react";
import type { PdfFile } from "@/adapters/interfaces/pdfTools";
import { createReportPdf, type ReportRequest } from "@/commands/reportCommands";
import { isExpectedError } from "@/hooks/formatErrorMessage";
import { useAdapters, useServices } from "@/hooks/useServices";

interface ReportPdf {
  /** `undefined` while the file is being created, and after a failure. */
  pdfFile: PdfFile | undefined;
  error: unknown;
  setViewerError: (error: unknown) => void;
  retryCreation: () => void;
}

/** Creates the PDF once. It is a snapshot: later database writes do not replace it. */
export function useReportPdf(request: ReportRequest): ReportPdf {
  const services = useServices();
  const { crashReporter, haptics, pdfTools } = useAdapters();
  const instanceId = useId();
  const [retryCount, setRetryCount] = useState(0);
  const [viewerError, setViewerError] = useState<unknown>(null);
  const query = useQuery({
    queryKey: ["reportPdf", request, instanceId, retryCount],
    queryFn: ({ signal }) => createReportPdf(services, pdfTools, request, signal),
    staleTime: Number.POSITIVE_INFINITY,
  });
  const error = query.error ?? viewerError;
  const pdfFile = error ? undefined : query.data;

  useEffect(() => {
    if (pdfFile || error) {
      haptics.playFeedback(pdfFile ? "success" : "error");
    }
    if (error && !isExpectedError(error)) {
      crashReporter.reportError(error, "command");
    }
  }, [pdfFile, error, haptics, crashReporter]);

  function retryCreation(): void {
    setViewerError(null);
    setRetryCount(retryCount + 1);
  }

  return { pdfFile, error, setViewerError, retryCreation };
}
