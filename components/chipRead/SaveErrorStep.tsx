import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { ChipReadLayout } from "@/components/chipRead/ChipReadLayout";
import { EmptyState } from "@/components/EmptyState";
import type { Passenger } from "@/domain/schemas/passenger";
import { formatErrorMessage } from "@/hooks/formatErrorMessage";
import { useAnnouncement } from "@/hooks/useAnnouncement";

const TITLE = "Chip read, but not saved";

interface Props {
  passenger: Passenger;
  error: unknown;
  isSaving: boolean;
  onRetry: () => void;
}

export function SaveErrorStep({ passenger, error, isSaving, onRetry }: Props): ReactNode {
  useAnnouncement(TITLE);
  return (
    <ChipReadLayout
      passenger={passenger}
      footer={<Button label="Save again" icon="refresh" isBusy={isSaving} onPress={onRetry} />}
    >
      <EmptyState icon="alert-circle" fill="red" title={TITLE} message={formatErrorMessage(error)} />
    </ChipReadLayout>
  );
}
