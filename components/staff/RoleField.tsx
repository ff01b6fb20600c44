import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { ChoiceRow } from "@/components/ChoiceRow";
import { FieldLayout } from "@/components/form/FieldLayout";
import { Group } from "@/components/Group";
import { IconTile } from "@/components/IconTile";
import { ROLE_DETAILS } from "@/components/staff/roles";
import { ROLE_LABELS } from "@/constants/labels";
import { type Role, roleSchema } from "@/domain/schemas/staffUser";

const LAST_ADMIN_HINT =
  "This is the only active administrator. To change the role, make someone else one first.";

/** Edits `role` in the enclosing `FormProvider`. */
export function RoleField({ isLastAdmin = false }: { isLastAdmin?: boolean }): ReactNode {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ name: "role" });
  const roles: Role[] = isLastAdmin ? ["admin"] : roleSchema.options;

  return (
    <FieldLayout label="Role" hint={isLastAdmin ? LAST_ADMIN_HINT : undefined} error={error?.message}>
      <View role="radiogroup" aria-label="Role">
        <Group>
          {roles.map((role) => (
            <ChoiceRow
              key={role}
              leading={<IconTile icon={ROLE_DETAILS[role].icon} fill={ROLE_DETAILS[role].fill} />}
              title={ROLE_LABELS[role]}
              subtitle={ROLE_DETAILS[role].description}
              isSelected={role === value}
              onPress={() => onChange(role)}
            />
          ))}
        </Group>
      </View>
    </FieldLayout>
  );
}
