import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SegmentedControl } from "@/components/form/SegmentedControl";
import { Group } from "@/components/Group";
import { ListRow } from "@/components/ListRow";
import { PassengerName } from "@/components/PassengerName";
import { Pill } from "@/components/Pill";
import { REPORT_KINDS, type ReportKind } from "@/components/report/reportKinds";
import { ScreenHeader } from "@/components/ScreenHeader";
import { SCREEN_MARGIN, SPACING } from "@/constants/layout";
import type { Passenger } from "@/domain/schemas/passenger";
import { formatListName } from "@/formatting/passengers";

interface Props {
  voyageName: string;
  /** `null` hides the controls. */
  kind: ReportKind | null;
  passenger: Passenger | null;
  onKindChange: (kind: ReportKind) => void;
  onPassengerClear: () => void;
}

export function ReportHeader({
  voyageName,
  kind,
  passenger,
  onKindChange,
  onPassengerClear,
}: Props): ReactNode {
  return (
    <>
      <ScreenHeader title="Report" subtitle={voyageName} />
      {kind ? (
        <View style={styles.controls}>
          <SegmentedControl label="Document" options={REPORT_KINDS} value={kind} onChange={onKindChange} />
          {kind === "passenger" && passenger ? (
            <Group>
              <ListRow
                aria-label={`${formatListName(passenger)}. Change passenger`}
                title={<PassengerName names={passenger} />}
                trailing={<Pill label="Change" />}
                onPress={onPassengerClear}
              />
            </Group>
          ) : null}
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.xxs,
    paddingBottom: SPACING.md,
  },
});
