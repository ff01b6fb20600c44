import { FlashList } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Banner } from "@/components/Banner";
import { FilterToggle, FilterToggleRow } from "@/components/FilterToggle";
import { ColumnSummary } from "@/components/import/ColumnSummary";
import { ImportRowItem } from "@/components/import/ImportRowItem";
import { ImportSummaryCard } from "@/components/import/ImportSummaryCard";
import { buildRowFilters } from "@/components/import/rowFilters";
import { SCREEN_MARGIN, SPACING } from "@/constants/layout";
import type { ImportResult, ImportRow } from "@/domain/schemas/passengerImport";
import { formatCount, formatQuantity } from "@/formatting/counts";

interface Props {
  fileName: string;
  result: ImportResult;
  isDone: boolean;
}

function renderRow({ item }: { item: ImportRow }): ReactElement {
  return <ImportRowItem row={item} />;
}

export function ImportResultList({ fileName, result, isDone }: Props): ReactNode {
  const { columns, counts, rows } = result;
  const [selectedLabel, setSelectedLabel] = useState<string | null>(null);
  const filters = buildRowFilters(rows);
  const selectedFilter = filters.find(({ label }) => label === selectedLabel) ?? filters[0];

  return (
    <FlashList
      data={selectedFilter?.rows}
      renderItem={renderRow}
      keyExtractor={({ rowNumber }) => String(rowNumber)}
      // Otherwise a change of filter scrolls to a row that both filters contain.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <>
          <View style={styles.summary}>
            <ImportSummaryCard fileName={fileName} counts={counts} isDone={isDone} />
            {isDone ? null : <ColumnSummary columns={columns} />}
            {isDone && counts.rejected > 0 ? (
              <Banner
                icon="alert-circle"
                tone="amber"
                title={`${formatQuantity(counts.rejected, "row was", "rows were")} refused.`}
                message="Correct the file and import it again. Nobody is added twice."
              />
            ) : null}
          </View>
          <FilterToggleRow>
            {filters.map((filter) => (
              <FilterToggle
                key={filter.label}
                label={`${filter.label} · ${formatCount(filter.rows.length)}`}
                isSelected={filter === selectedFilter}
                onPress={() => setSelectedLabel(filter.label)}
              />
            ))}
          </FilterToggleRow>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});
