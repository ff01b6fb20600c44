import { countBy, range } from "es-toolkit";
import { UNKNOWN } from "@/domain/mrz/ocr/characters";

export const MIN_AGREEING_FRAME_COUNT = 2;

/** Returns the most frequent value, or `null` if it is tied or has fewer than `minVoteCount` votes. */
export function voteOnValue(values: readonly string[], minVoteCount = 1): string | null {
  const knownValues = values.filter((value) => !value.includes(UNKNOWN));
  const [first, second] = Object.entries(countBy(knownValues, (value) => value))
    .map(([value, voteCount]) => ({ value, voteCount }))
    .sort((left, right) => right.voteCount - left.voteCount);
  return first && first.voteCount >= minVoteCount && first.voteCount !== second?.voteCount
    ? first.value
    : null;
}

/** Votes at each position of `texts`, which have equal length. An undecided position is `UNKNOWN`. */
export function voteByPosition(
  texts: readonly string[],
  selectCharacter: (characters: string[], index: number) => string | null | undefined
): string {
  return range(texts[0]?.length ?? 0)
    .map(
      (index) =>
        selectCharacter(
          texts.map((text) => text.charAt(index)),
          index
        ) ?? UNKNOWN
    )
    .join("");
}
