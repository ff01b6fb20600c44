import { findCurrentSignature, findSignedRulesText } from "@/domain/boardingRules";
import type { Passenger } from "@/domain/schemas/passenger";
import type { Signature } from "@/domain/schemas/signature";
import { formatFullName } from "@/formatting/passengers";
import { html } from "@/reports/html";
import { type Block, createBlockSection, type Section } from "@/reports/layout/paginateSections";
import {
  buildHeadingBlock,
  buildProseSection,
  buildTextBlock,
  type Paragraph,
  stackBlocks,
} from "@/reports/layout/textBlocks";
import { formatZonedTimestamp } from "@/reports/timestamps";
import type { PassengerReportData } from "@/reports/types";

const IMAGE = { width: 300, height: 62, marginBottom: 4 };
const UNKNOWN_RULES_TEXT = "The text that was signed is not among this voyage’s saved rules.";

function buildImageBlock({ strokesSvg }: Signature): Block {
  const { width, height, marginBottom } = IMAGE;
  return {
    content: html`<img class="signature" alt="Signature" width="${width}" height="${height}"
      style="margin-bottom: ${marginBottom}px" src="data:image/svg+xml;base64,${btoa(strokesSvg)}">`,
    height: height + marginBottom,
  };
}

function describeSignature(signature: Signature, passenger: Passenger): Paragraph[] {
  const { signerName, rulesVersion, signedAt, capturedByName } = signature;
  const fullName = formatFullName(passenger);
  return [
    { text: signerName ? `${signerName}, accompanying adult, for ${fullName}` : fullName, variant: "strong" },
    {
      text: `Accepted rules version ${rulesVersion} on ${formatZonedTimestamp(signedAt)}. Collected by ${capturedByName}.`,
    },
  ];
}

/** Returns the signed rules and the signature. Without a signature for the current rules, it uses the latest one. */
export function buildSignatureSections({ passenger, voyage, signatures }: PassengerReportData): Section[] {
  const currentSignature = findCurrentSignature(signatures, voyage);
  const signature = currentSignature ?? signatures.at(-1);
  const heading = buildHeadingBlock("Signature");
  const warningText = `The current boarding rules, version ${voyage.rulesVersion}, have not been signed.`;
  const warning = buildTextBlock(currentSignature ? [] : [{ text: warningText, status: "amber" }]);
  if (!signature) {
    return [createBlockSection(stackBlocks([heading, warning]))];
  }

  const rulesText = findSignedRulesText(signature, voyage) ?? UNKNOWN_RULES_TEXT;
  const caption = buildTextBlock(describeSignature(signature, passenger));
  return [
    buildProseSection(`Boarding rules, version ${signature.rulesVersion}`, rulesText),
    createBlockSection(stackBlocks([heading, warning, buildImageBlock(signature), caption])),
  ];
}
