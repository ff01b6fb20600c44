import { createDataView } from "@/chip/encoding/bytes";
import { validateDimensions } from "@/chip/photo/bitmap";

const MARKER_LENGTH = 2;
const START_OF_IMAGE = 0xff_d8;
/** A marker can be preceded by any number of 0xFF bytes. */
const FILL_BYTES = 0xff_ff;
/** Baseline, extended and progressive frames, which both platforms decode. */
const START_OF_FRAME_MARKERS = [0xff_c0, 0xff_c1, 0xff_c2];
const FRAME_OFFSET = { height: 5, width: 7 } as const;

/** Throws unless `bytes` has a supported frame header (ITU-T T.81 §B.2.2) with bounded dimensions. */
export function validateJpeg(bytes: Uint8Array): void {
  const view = createDataView(bytes);
  if (view.getUint16(0) !== START_OF_IMAGE) {
    throw new Error("JPEG does not start with the SOI marker");
  }
  let offset = MARKER_LENGTH;
  while (!START_OF_FRAME_MARKERS.includes(view.getUint16(offset))) {
    offset +=
      view.getUint16(offset) === FILL_BYTES ? 1 : MARKER_LENGTH + view.getUint16(offset + MARKER_LENGTH);
  }
  validateDimensions(
    view.getUint16(offset + FRAME_OFFSET.width),
    view.getUint16(offset + FRAME_OFFSET.height)
  );
}
