import { redactFileError } from "@/adapters/pdf/redactFileError";

it.each([
  [{ code: "ERR_SHARING_FAILED" }, "sharePdf failed with code ERR_SHARING_FAILED"],
  [{}, "sharePdf failed with code unknown"],
])("drops the file name from an error with %j", (properties, expected) => {
  const error = Object.assign(new Error("Cannot open Pierside-Guest-record-Åkesson.pdf"), properties);

  expect(redactFileError("sharePdf", error).message).toBe(expected);
});
