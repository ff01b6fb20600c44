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
import { useScaledWindowWidth } from "@/hooks/useScaledWindowWidth";
import { useTheme } from "@/hooks/useTheme";

const FIELDS = ["surname", "givenNames", "birthDate", "docNumber", "docExpiry", "nationality"] as const;
const SHORT_FIELD_LABELS = { ...FIELD_LABELS, docNumber: "Passport no.", docExpiry: "Expires" };
/** In a narrower window, three columns would break a document number across lines. */
const MIN_COLUMN_LAYOUT_WIDTH = 310;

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

function ComparisonRow({
  field,
  isStacked,
  ...props
}: Props & { field: Field; isStacked: boolean }): ReactNode {
  const { colors } = useTheme();
  const { icon, iconColor, tone, label } = ROW_APPEARANCES[compareField(field, props)];
  const valueFont = field === "docNumber" ? "mono" : "bold";
  const cells = [
    { heading: "Record", value: props.passenger[field] },
    { heading: props.sourceLabel, value: props.passportFields[field] },
  ];
  const spokenValues = cells.map(({ heading, value }) => `${heading} ${formatCell(field, value)}.`).join(" ");

  return (
    <View
      accessible
      aria-label={`${FIELD_LABELS[field]}: ${label}. ${spokenValues}`}
      style={[styles.row, tone && { backgroundColor: colors[TONES[tone].container] }]}
    >
      <View style={isStacked ? styles.stack : styles.columns}>
        <AppText variant="caption" color={tone ?? "secondaryText"} style={!isStacked && styles.labelCell}>
          {SHORT_FIELD_LABELS[field]}
        </AppText>
        {cells.map(({ heading, value }) => (
          <AppText
            key={heading}
            variant="caption"
            font={value ? valueFont : "regular"}
            color={value ? (tone ?? "text") : "secondaryText"}
            style={!isStacked && styles.valueCell}
          >
            {isStacked ? <AppText variant="caption" color={tone ?? "text"}>{`${heading}: `}</AppText> : null}
            {formatCell(field, value)}
          </AppText>
        ))}
      </View>
      <Icon name={icon} size={ICON_SIZE.sm} color={colors[iconColor]} />
    </View>
  );
}

function HeadingRow({ sourceLabel }: Pick<Props, "sourceLabel">): ReactNode {
  return (
    <View aria-hidden style={styles.row}>
      <View style={styles.columns}>
        <View style={styles.labelCell} />
        {["Record", sourceLabel].map((heading) => (
          <AppText key={heading} variant="sectionLabel" color="secondaryText" style={styles.valueCell}>
            {heading}
          </AppText>
        ))}
      </View>
      <View style={styles.iconCell} />
    </View>
  );
}

/** Shows a record beside the data of an MRZ or a chip, and marks each difference. */
export function ComparisonTable(props: Props): ReactNode {
  const isStacked = useScaledWindowWidth() < MIN_COLUMN_LAYOUT_WIDTH;
  return (
    <Group>
      {isStacked ? null : <HeadingRow sourceLabel={props.sourceLabel} />}
      {FIELDS.map((field) => (
        <ComparisonRow key={field} field={field} isStacked={isStacked} {...props} />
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
  columns: { flex: 1, flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  stack: { flex: 1 },
  // `minWidth` keeps a long word from widening its cell.
  labelCell: { flex: 6, minWidth: 0 },
  valueCell: { flex: 7, minWidth: 0 },
  iconCell: { width: ICON_SIZE.sm },
});
