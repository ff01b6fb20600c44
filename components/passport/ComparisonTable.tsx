import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Group } from "@/components/Group";
import { Icon } from "@/components/Icon";
import { TONES } from "@/constants/colors";
import { FIELD_LABELS } from "@/constants/labels";
import { ICON_SIZE, SPACING } from "@/constants/layout";
import { comparePassport } from "@/domain/documents/comparePassport";
import type { PassportFields } from "@/domain/schemas/documentCheck";
import type { PassengerFields } from "@/domain/schemas/passenger";
import { formatFieldValue } from "@/formatting/passengers";
import { useTheme } from "@/hooks/useTheme";

const FIELDS = ["surname", "givenNames", "birthDate", "docNumber", "docExpiry", "nationality"] as const;
const SHORT_FIELD_LABELS = { ...FIELD_LABELS, docNumber: "Passport no.", docExpiry: "Expires" };

const ROW_APPEARANCES = {
  equal: { icon: "checkmark", iconColor: "green", tone: null, label: "Matches" },
  blank: { icon: "remove", iconColor: "secondaryText", tone: null, label: "Not compared" },
  different: { icon: "alert-circle", iconColor: "amber", tone: "amber", label: "Differs" },
  mismatch: { icon: "close-circle", iconColor: "red", tone: "red", label: "Does not match" },
} as const;

type Field = (typeof FIELDS)[number];

interface Props {
  passenger: PassengerFields;
  passportFields: PassportFields;
  /** The heading of the passport's column. */
  sourceLabel: "Passport" | "Chip";
}

function compareField(field: Field, { passenger, passportFields }: Props): keyof typeof ROW_APPEARANCES {
  if (!(passenger[field] && passportFields[field])) {
    return "blank";
  }
  if (field === "docExpiry" || field === "nationality") {
    return passenger[field] === passportFields[field] ? "equal" : "different";
  }
  if (!comparePassport(passenger, passportFields).mismatchFields.includes(field)) {
    return "equal";
  }
  return field === "surname" || field === "givenNames" ? "different" : "mismatch";
}

function formatCell(field: Field, value: string | null | undefined): string {
  if (!value) {
    return "Empty";
  }
  return field === "nationality" ? value : formatFieldValue(field, value);
}

function ComparisonRow({ field, ...props }: Props & { field: Field }): ReactNode {
  const { colors } = useTheme();
  const { icon, iconColor, tone, label } = ROW_APPEARANCES[compareField(field, props)];
  const recordText = formatCell(field, props.passenger[field]);
  const passportText = formatCell(field, props.passportFields[field]);
  const cellProps = {
    variant: "caption",
    font: field === "docNumber" ? "mono" : "bold",
    color: tone ?? "text",
    style: styles.valueCell,
  } as const;

  return (
    <View
      accessible
      aria-label={`${FIELD_LABELS[field]}: ${label}. Record ${recordText}. ${props.sourceLabel} ${passportText}.`}
      style={[styles.row, tone && { backgroundColor: colors[TONES[tone].container] }]}
    >
      <AppText variant="caption" color={tone ?? "secondaryText"} style={styles.labelCell}>
        {SHORT_FIELD_LABELS[field]}
      </AppText>
      <AppText {...cellProps}>{recordText}</AppText>
      <AppText {...cellProps}>{passportText}</AppText>
      <Icon name={icon} size={ICON_SIZE.sm} color={colors[iconColor]} />
    </View>
  );
}

/** Shows a record beside the data of an MRZ or a chip, and marks each difference. */
export function ComparisonTable(props: Props): ReactNode {
  return (
    <Group>
      <View aria-hidden style={styles.row}>
        <View style={styles.labelCell} />
        {["Record", props.sourceLabel].map((heading) => (
          <AppText key={heading} variant="sectionLabel" color="secondaryText" style={styles.valueCell}>
            {heading}
          </AppText>
        ))}
        <View style={styles.iconCell} />
      </View>
      {FIELDS.map((field) => (
        <ComparisonRow key={field} field={field} {...props} />
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm + SPACING.xxs,
  },
  // `minWidth` keeps a long word from widening its cell.
  labelCell: { flex: 6, minWidth: 0 },
  valueCell: { flex: 7, minWidth: 0 },
  iconCell: { width: ICON_SIZE.sm },
});
