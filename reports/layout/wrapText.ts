import { memoize } from "es-toolkit";

/** Generous estimates in em for the regular system fonts of iOS and Android. The first matching pattern applies. */
const CHARACTER_WIDTHS: [pattern: RegExp, width: number][] = [
  [/[\n\p{Mn}\p{Cf}]/u, 0],
  [/[ ijlI.,:;'’·]/, 0.3],
  [/[frt()-]/, 0.37],
  [/[cksvxyz]/, 0.53],
  [/[mwMWæœÆŒ@%жмфшщыюЖМФШЩЫЮ]/, 1],
  [/[a-z\d]/, 0.58],
  [/\p{Ll}/u, 0.62],
  [/[\p{Lu}!-~\u0590-\u06ff]/u, 0.75],
];
const DEFAULT_CHARACTER_WIDTH = 1.05;
/** A word with its trailing spaces, or one whitespace character. */
const TOKEN_PATTERN = /[^ \n]+ *|[ \n]/g;

const getCharacterWidth = memoize(
  (character: string): number =>
    CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_CHARACTER_WIDTH
);

function estimateWidth(text: string): number {
  let width = 0;
  for (const character of text) {
    width += getCharacterWidth(character);
  }
  return width;
}

function fillLines(tokens: string[], maxWidthEm: number): string[] {
  const lines: string[] = [];
  let line = "";
  let lineWidth = 0;
  for (const token of tokens) {
    const width = estimateWidth(token);
    if (line.endsWith("\n") || (line !== "" && lineWidth + width > maxWidthEm)) {
      lines.push(line);
      line = "";
      lineWidth = 0;
    }
    line += token;
    lineWidth += width;
  }
  return [...lines, line];
}

/**
 * Estimates the lines that `text` occupies in a box of `maxWidthEm`. Concatenating the lines
 * yields `text` again. A word that is wider than the box starts a line and breaks between characters.
 */
export function wrapText(text: string, maxWidthEm: number): string[] {
  if (!text.includes("\n") && estimateWidth(text) <= maxWidthEm) {
    return [text];
  }
  const words = (text.match(TOKEN_PATTERN) ?? []).flatMap((word) => fillLines([...word], maxWidthEm));
  return fillLines(words, maxWidthEm);
}
