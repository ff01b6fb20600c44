import { sumBy } from "es-toolkit";
import type { ReactNode } from "react";
import { IconTile } from "@/components/IconTile";

/** Green, amber and red are reserved for statuses. */
const TILE_FILLS = ["teal", "indigo", "navy", "blue"] as const;

interface Props {
  voyageId: string;
  size?: number;
}

/** Its color depends only on `voyageId`, so it is the same on every screen and device. */
export function VoyageTile({ voyageId, size = 44 }: Props): ReactNode {
  const checksum = sumBy([...voyageId], (character) => character.charCodeAt(0));
  return (
    <IconTile icon="boat" fill={TILE_FILLS[checksum % TILE_FILLS.length] ?? TILE_FILLS[0]} size={size} />
  );
}
