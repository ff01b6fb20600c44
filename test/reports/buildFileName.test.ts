import { buildFileName } from "@/reports/buildFileName";

const CREATED_AT = new Date("2027-06-03T13:42:00");

it.each([
  ["Åkesson, Maja Linnea", "Pierside-Guest-record-Åkesson-Maja-Linnea-2027-06-03-1342.pdf"],
  ["山田, 太郎", "Pierside-Guest-record-山田-太郎-2027-06-03-1342.pdf"],
  ["शर्मा", "Pierside-Guest-record-शर्मा-2027-06-03-1342.pdf"],
  ['../a\\b:c*?"<>|%#.exe', "Pierside-Guest-record-a-b-c-exe-2027-06-03-1342.pdf"],
  ["a\u202eb\nc", "Pierside-Guest-record-a-b-c-2027-06-03-1342.pdf"],
  ["🚢 !", "Pierside-Guest-record-2027-06-03-1342.pdf"],
])("names the file for %j", (subject, expected) => {
  expect(buildFileName("Guest record", subject, CREATED_AT)).toBe(expected);
});

it("stays within 255 bytes for 100 four-byte letters", () => {
  const fileName = buildFileName("Boarding report", "𠮷".repeat(100), CREATED_AT);

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});
