import type { ReactNode } from "react";
import { IconTile } from "@/components/IconTile";
import { SheetHeading } from "@/components/SheetHeading";

interface Props {
  isDownloadComplete: boolean;
  /** Shown only when the download is complete. */
  message: ReactNode;
}

export function NoMatchHeading({ isDownloadComplete, message }: Props): ReactNode {
  return isDownloadComplete ? (
    <SheetHeading
      illustration={<IconTile icon="help" fill="amber" size={56} />}
      title="Not on this voyage"
      message={message}
    />
  ) : (
    <SheetHeading
      illustration={<IconTile icon="cloud-download" fill="blue" size={56} />}
      title="Not found yet"
      message="This phone does not have the whole passenger list yet. Stay connected and try again."
    />
  );
}
