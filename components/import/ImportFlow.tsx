import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button, ButtonRow } from "@/components/Button";
import { ChooseFileStep } from "@/components/import/ChooseFileStep";
import { DateOrderStep } from "@/components/import/DateOrderStep";
import { FileStatusStep } from "@/components/import/FileStatusStep";
import { describeFailure, describeFileRejection, PROGRESS_STATUSES } from "@/components/import/fileStatuses";
import { ImportLayout } from "@/components/import/ImportLayout";
import { ImportResultList } from "@/components/import/ImportResultList";
import type { Voyage } from "@/domain/schemas/voyage";
import { formatCount } from "@/formatting/counts";
import { usePassengerImport } from "@/hooks/usePassengerImport";

export function ImportFlow({ voyage }: { voyage: Voyage }): ReactNode {
  const { state, pickFile, isPicking, requestPreview, requestImport } = usePassengerImport(voyage.id);
  const anotherFileButton = (
    <Button label="Choose another file" icon="folder-open-outline" isBusy={isPicking} onPress={pickFile} />
  );

  switch (state.step) {
    case "chooseFile":
      return <ChooseFileStep voyage={voyage} isPicking={isPicking} onPickFile={pickFile} />;
    case "reading":
    case "importing":
      return (
        <FileStatusStep
          voyage={voyage}
          fileName={state.request.fileName}
          status={PROGRESS_STATUSES[state.step]}
        />
      );
    case "rejected":
      return (
        <FileStatusStep
          voyage={voyage}
          fileName={state.fileName}
          status={describeFileRejection(state.rejection)}
          footer={anotherFileButton}
        />
      );
    case "readingFailed":
    case "importingFailed": {
      const retryRequest = state.step === "readingFailed" ? requestPreview : requestImport;
      return (
        <FileStatusStep
          voyage={voyage}
          fileName={state.request.fileName}
          status={describeFailure(state.step, state.error)}
          footer={<Button label="Try again" icon="refresh" onPress={() => retryRequest(state.request)} />}
        />
      );
    }
    case "dateOrder":
      return (
        <DateOrderStep
          voyage={voyage}
          ambiguousDate={state.ambiguousDate}
          onContinue={(dateOrder) => requestPreview({ ...state.request, dateOrder })}
        />
      );
    case "preview": {
      const writeCount = state.result.counts.created + state.result.counts.updated;
      const buttons = (
        <ButtonRow>
          <Button
            label="Change file"
            variant="secondary"
            flexGrow={1}
            isBusy={isPicking}
            onPress={pickFile}
          />
          <Button
            label={`Import ${formatCount(writeCount)}`}
            icon="download-outline"
            flexGrow={2}
            onPress={() => requestImport(state.request)}
          />
        </ButtonRow>
      );
      return (
        <ImportLayout voyage={voyage} footer={writeCount > 0 ? buttons : anotherFileButton}>
          <ImportResultList fileName={state.request.fileName} result={state.result} isDone={false} />
        </ImportLayout>
      );
    }
    case "done":
      return (
        <ImportLayout
          voyage={voyage}
          footer={<Button label="Go to manifest" onPress={() => router.dismissTo(`/voyages/${voyage.id}`)} />}
        >
          <ImportResultList fileName={state.request.fileName} result={state.result} isDone />
        </ImportLayout>
      );
  }
}
