import { z } from "zod";
import { splitTypedMrz } from "@/domain/mrz/splitTypedMrz";
import { LINE_LENGTH } from "@/domain/mrz/td3Layout";

const MRZ_LINE_NAMES = ["firstLine", "secondLine"] as const;
export type MrzLineName = (typeof MRZ_LINE_NAMES)[number];

const typedLineSchema = z
  .string()
  .trim()
  .min(1, { error: "Type this line of the passport", abort: true })
  .regex(/^[a-z\d<\s]*$/i, { error: "Use only A to Z, digits and <", abort: true });

/** Converts the two typed lines to the lines for `parseMrz`. */
export const typedMrzSchema = z
  .object({ firstLine: typedLineSchema, secondLine: typedLineSchema })
  .transform(({ firstLine, secondLine }, context) => {
    const lines = splitTypedMrz(`${firstLine}\n${secondLine}`);
    for (const [index, name] of MRZ_LINE_NAMES.entries()) {
      const length = lines[index]?.length ?? 0;
      if (length !== LINE_LENGTH) {
        const message = `This line needs ${LINE_LENGTH} characters, but has ${length}`;
        context.addIssue({ code: "custom", path: [name], message });
      }
    }
    return lines;
  });
