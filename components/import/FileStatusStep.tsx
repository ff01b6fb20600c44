import type { ComponentProps, ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { AppText } from "@/components/AppText";
import { Group } from "@/components/Group";
import { IconTile } from "@/components/IconTile";
import { ImportLayout } from "@/components/import/ImportLayout";
import { SpreadsheetHeading } from "@/components/import/SpreadsheetHeading";
import { ListRow } from "@/components/ListRow";
import { ScreenScrollView } from "@/components/ScreenScrollView";
import { BUTTON_HEIGHT } from "@/constants/layout";
import type { Voyage } from "@/domain/schemas/voyage";
import { useTheme } from "@/hooks/useTheme";

export interface FileStatus extends ComponentProps<typeof SpreadsheetHeading> {
  /** Shown below the file's name. */
  caption: string;
  isBusy?: boolean;
}

interface Props {
  voyage: Voyage;
  fileName: string;
  status: FileStatus;
  footer?: ReactNode;
}

/** Shows a file that is in progress, rejected or not sent. */
export function FileStatusStep({ voyage, fileName, status, footer }: Props): ReactNode {
  const { colors } = useTheme();
  const { caption, isBusy, ...heading } = status;
  return (
    <ImportLayout voyage={voyage} footer={footer}>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <SpreadsheetHeading {...heading} />
        <Group>
          <ListRow
            accessible
            leading={<IconTile icon="document-text" fill="teal" />}
            title={
              <AppText font="semibold" numberOfLines={1} ellipsizeMode="middle">
                {fileName}
              </AppText>
            }
            subtitle={caption}
            trailing={isBusy ? <ActivityIndicator color={colors.primary} /> : null}
          />
        </Group>
      </ScreenScrollView>
    </ImportLayout>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", paddingBottom: BUTTON_HEIGHT },
});
