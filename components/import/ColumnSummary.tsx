import { partition, uniqBy } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Group } from "@/components/Group";
import { Icon } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { Sheet } from "@/components/Sheet";
import { SheetHeading } from "@/components/SheetHeading";
import { ICON_SIZE, SPACING } from "@/constants/layout";
import type { ImportResult } from "@/domain/schemas/passengerImport";
import { formatCount, formatQuantity } from "@/formatting/counts";
import { formatFieldList } from "@/formatting/fieldLists";

const MAX_NAMED_COLUMN_COUNT = 3;

type Column = ImportResult["columns"][number];

function ColumnRow({ header, fields }: Column): ReactNode {
  const isIgnored = fields.length === 0;
  return (
    <View accessible style={styles.row}>
      <AppText variant="secondary" color="secondaryText" style={styles.cell}>
        {header}
      </AppText>
      <Icon name={isIgnored ? "remove" : "arrow-forward"} size={ICON_SIZE.sm} />
      <AppText variant="secondary" font="semibold" color={isIgnored ? "amber" : "text"} style={styles.cell}>
        {isIgnored ? "Ignored" : formatFieldList(fields)}
      </AppText>
    </View>
  );
}

function describeIgnoredColumns(columns: Column[]): string {
  if (columns.length === 0) {
    return "None ignored";
  }
  const headers = columns.slice(0, MAX_NAMED_COLUMN_COUNT).map(({ header }) => header);
  return `${formatCount(columns.length)} ignored: ${headers.join(", ")}${columns.length > headers.length ? "…" : ""}`;
}

/** A row that counts the file's columns and opens the list of what each one fills. */
export function ColumnSummary({ columns }: Pick<ImportResult, "columns">): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [recognizedColumns, ignoredColumns] = partition(columns, ({ fields }) => fields.length > 0);
  const closeSheet = (): void => setIsSheetOpen(false);
  return (
    <>
      <Group>
        <ListRow
          leading={<IconTile icon="grid" fill="teal" />}
          title={`${formatQuantity(recognizedColumns.length, "column")} recognised`}
          subtitle={describeIgnoredColumns(ignoredColumns)}
          trailing={<Icon name="chevron-forward" />}
          onPress={() => setIsSheetOpen(true)}
        />
      </Group>
      {isSheetOpen ? (
        <Sheet onClose={closeSheet} footer={<Button label="Done" onPress={closeSheet} />}>
          <SheetHeading
            title="Columns"
            message="To use an ignored column, give it the title that the passenger form uses."
          />
          <Group>
            {uniqBy([...ignoredColumns, ...recognizedColumns], ({ header }) => header).map((column) => (
              <ColumnRow key={column.header} {...column} />
            ))}
          </Group>
        </Sheet>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.md + SPACING.xxs,
    paddingVertical: SPACING.sm + SPACING.xxs,
  },
  cell: { flex: 1 },
});
