import { type ReactNode, useState } from "react";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Group } from "@/components/Group";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { Sheet } from "@/components/Sheet";
import { SheetHeading } from "@/components/SheetHeading";
import { RulesText } from "@/components/signature/RulesText";
import type { Voyage } from "@/domain/schemas/voyage";
import { formatDate } from "@/formatting/dates";

/** The pad's screen cannot scroll, so larger text would leave no room to sign. */
const MAX_FONT_SCALE = 1.3;

/** States what the signature means. It reopens the rules in a sheet, so that the pad keeps its strokes. */
export function AcceptanceStatement({ voyage }: { voyage: Voyage }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function closeSheet(): void {
    setIsSheetOpen(false);
  }

  return (
    <>
      <Group>
        <ListRow
          leading={<IconTile icon="document-text" fill="navy" />}
          title={
            <>
              <AppText font="semibold" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                I have read and accept the rules
              </AppText>
              <AppText
                variant="caption"
                color="secondaryText"
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {voyage.name} · {formatDate(voyage.startDate)}
              </AppText>
            </>
          }
          trailing={
            <AppText variant="secondary" font="bold" color="primary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              Read
            </AppText>
          }
          onPress={() => setIsSheetOpen(true)}
        />
      </Group>
      {isSheetOpen ? (
        <Sheet onClose={closeSheet} footer={<Button label="Back to signing" onPress={closeSheet} />}>
          <SheetHeading title="Boarding rules" message={`Version ${voyage.rulesVersion}`} />
          <RulesText voyage={voyage} />
        </Sheet>
      ) : null}
    </>
  );
}
