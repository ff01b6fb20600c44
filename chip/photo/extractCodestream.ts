// A JP2 file is a sequence of boxes, one of which holds the JPEG 2000 codestream (ITU-T T.800 Annex I).
import { hexToBytes } from "@noble/hashes/utils.js";
import { createDataView, decodeLatin1, hasPrefix } from "@/chip/encoding/bytes";

const START_OF_CODESTREAM = hexToBytes("FF4F");
const BOX_TYPE_OFFSET = 4;
const BOX_HEADER_LENGTH = 8;
/** This value of the length field means that a 64-bit length follows the box type. */
const EXTENDED_BOX_LENGTH = 1;
const EXTENDED_BOX_HEADER_LENGTH = 16;
const ENUMERATED_COLOR_METHOD = 1;
const COLOR_SPACE_OFFSET = 3;
const SRGB_COLOR_SPACE = 16;
const GREYSCALE_COLOR_SPACE = 17;

/** The decoder converts no color space, so an sYCC image would have wrong colors. */
function validateColorSpace(colorBoxContent: DataView): void {
  if (colorBoxContent.getUint8(0) !== ENUMERATED_COLOR_METHOD) {
    return;
  }
  const colorSpace = colorBoxContent.getUint32(COLOR_SPACE_OFFSET);
  if (colorSpace !== SRGB_COLOR_SPACE && colorSpace !== GREYSCALE_COLOR_SPACE) {
    throw new Error(`JP2 color space ${colorSpace} is not supported`);
  }
}

/** Returns the bytes from the start of the codestream. `image` is a JP2 file or a bare codestream. */
export function extractCodestream(image: Uint8Array): Uint8Array {
  let remainingBytes = image;
  while (!hasPrefix(remainingBytes, START_OF_CODESTREAM)) {
    const boxLength = createDataView(remainingBytes).getUint32(0);
    const boxType = decodeLatin1(remainingBytes.subarray(BOX_TYPE_OFFSET, BOX_HEADER_LENGTH));
    const headerLength = boxLength === EXTENDED_BOX_LENGTH ? EXTENDED_BOX_HEADER_LENGTH : BOX_HEADER_LENGTH;
    const content = remainingBytes.subarray(headerLength);
    if (boxType === "colr") {
      validateColorSpace(createDataView(content));
    }
    const isContainer = boxType === "jp2h" || boxType === "jp2c";
    remainingBytes = isContainer ? content : remainingBytes.subarray(Math.max(boxLength, headerLength));
  }
  return remainingBytes;
}
