import { type ReactNode, useState } from "react";
import { useStore } from "zustand";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ChoiceRow } from "@/components/ChoiceRow";
import { Group } from "@/components/Group";
import { Icon } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { Sheet } from "@/components/Sheet";
import { SheetHeading } from "@/components/SheetHeading";
import { useServices } from "@/hooks/useServices";

const OPTIONS = [
  {
    value: "system",
    title: "System",
    subtitle: "Follows the phone’s setting",
    icon: "contrast",
    fill: "indigo",
  },
  { value: "light", title: "Light", subtitle: "Easiest to read in the sun", icon: "sunny", fill: "teal" },
  { value: "dark", title: "Dark", subtitle: "For boarding at night", icon: "moon", fill: "navy" },
] as const;

export function AppearanceRow(): ReactNode {
  const { preferenceStore } = useServices();
  const appearance = useStore(preferenceStore, (preferences) => preferences.appearance);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <>
      <ListRow
        leading={<IconTile icon="contrast" fill="indigo" />}
        title="Appearance"
        accessory={
          <AppText variant="secondary" color="secondaryText">
            {OPTIONS.find(({ value }) => value === appearance)?.title}
          </AppText>
        }
        trailing={<Icon name="chevron-forward" />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen ? (
        <Sheet onClose={closeSheet} footer={<Button label="Done" onPress={closeSheet} />}>
          <SheetHeading title="Appearance" />
          <Group>
            {OPTIONS.map(({ value, title, subtitle, icon, fill }) => (
              <ChoiceRow
                key={value}
                leading={<IconTile icon={icon} fill={fill} />}
                title={title}
                subtitle={subtitle}
                isSelected={value === appearance}
                onPress={() => preferenceStore.setState({ appearance: value })}
              />
            ))}
          </Group>
        </Sheet>
      ) : null}
    </>
  );
}
