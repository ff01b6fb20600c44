import { useState } from "react";
import type { Services } from "@/commands/createServices";
import { confirmImport, type ImportRequest, previewImport } from "@/commands/importCommands";
import {
  type AmbiguousDate,
  type ImportErrorCode,
  type ImportResult,
  importErrorCodeSchema,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_MEGABYTES,
} from "@/domain/schemas/passengerImport";
import { useCommand } from "@/hooks/useCommand";
import { useAdapters } from "@/hooks/useServices";
import { ApiError } from "@/sync/errors";

export interface FileRejection {
  code: ImportErrorCode | "fileTooLarge";
  message: string;
}

type ImportState =
  | { step: "chooseFile" }
  | { step: "reading" | "importing"; request: ImportRequest }
  | { step: "dateOrder"; request: ImportRequest; ambiguousDate: AmbiguousDate }
  | { step: "preview" | "done"; request: ImportRequest; result: ImportResult }
  | { step: "rejected"; fileName: string; rejection: FileRejection }
  | { step: "readingFailed" | "importingFailed"; request: ImportRequest; error: unknown };

interface PassengerImport {
  state: ImportState;
  pickFile: () => void;
  isPicking: boolean;
  requestPreview: (request: ImportRequest) => void;
  requestImport: (request: ImportRequest) => void;
}

const FILE_TOO_LARGE: FileRejection = {
  code: "fileTooLarge",
  message: `The file is larger than ${MAX_IMPORT_MEGABYTES} MB. Remove pictures and other sheets, or split the list.`,
};

function getFailureState(state: ImportState, error: unknown): ImportState {
  if (state.step !== "reading" && state.step !== "importing") {
    return state;
  }
  const { step, request } = state;
  if (error instanceof ApiError) {
    const code = importErrorCodeSchema.safeParse(error.code).data;
    if (code) {
      return { step: "rejected", fileName: request.fileName, rejection: { code, message: error.message } };
    }
  }
  return { step: `${step}Failed`, request, error };
}

/** Holds the picked file only in memory, from its preview to its confirmation. */
export function usePassengerImport(voyageId: string): PassengerImport {
  const { filePicker, haptics } = useAdapters();
  const [state, setState] = useState<ImportState>({ step: "chooseFile" });

  function showFailure(error: unknown): void {
    haptics.playFeedback("error");
    setState((current) => getFailureState(current, error));
  }

  async function showPreview(services: Services, request: ImportRequest): Promise<void> {
    setState({ step: "reading", request });
    const result = await previewImport(services, request);
    const { ambiguousDate } = result;
    haptics.playFeedback(result.counts.rejected > 0 ? "warning" : "selection");
    setState(
      ambiguousDate && !request.dateOrder
        ? { step: "dateOrder", request, ambiguousDate }
        : { step: "preview", request, result }
    );
  }

  async function importFile(services: Services, request: ImportRequest): Promise<void> {
    setState({ step: "importing", request });
    const result = await confirmImport(services, request);
    haptics.playFeedback("success");
    setState({ step: "done", request, result });
  }

  const previewCommand = useCommand(showPreview, { onError: showFailure });
  const importCommand = useCommand(importFile, { onError: showFailure });
  const pickCommand = useCommand(() => filePicker.pickFile(MAX_IMPORT_BYTES), {
    errorTitle: "The file could not be opened",
    onSuccess(file) {
      if (file?.bytes) {
        previewCommand.run({ voyageId, fileName: file.name, bytes: file.bytes });
      } else if (file) {
        haptics.playFeedback("error");
        setState({ step: "rejected", fileName: file.name, rejection: FILE_TOO_LARGE });
      }
    },
  });

  return {
    state,
    pickFile: pickCommand.run,
    isPicking: pickCommand.isRunning,
    requestPreview: previewCommand.run,
    requestImport: importCommand.run,
  };
}
