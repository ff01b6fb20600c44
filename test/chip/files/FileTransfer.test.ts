import { ProtocolError, UnreadableFileError } from "@/chip/errors";
import { BlockSizer } from "@/chip/files/BlockSizer";
import { ELEMENTARY_FILES } from "@/chip/files/elementaryFiles";
import { FileTransfer } from "@/chip/files/FileTransfer";
import { parseHex } from "@/test/chip/support/hex";
import { createScriptedChannel } from "@/test/chip/support/transports";

function createTransfer() {
  return new FileTransfer(ELEMENTARY_FILES.cardAccess, new BlockSizer());
}

/** Runs one session in which SELECT succeeds. */
function runSession(transfer, readResponses) {
  return transfer.readToEnd(createScriptedChannel(["9000", ...readResponses]).channel);
}

describe("FileTransfer", () => {
  it("continues in a new session after status word 6F00", async () => {
    const transfer = createTransfer();
    await expect(runSession(transfer, ["3105010203 9000", "6F00"])).rejects.toThrow(ProtocolError);

    expect(await runSession(transfer, ["0405 9000"])).toEqual(parseHex("3105 0102030405"));
  });

  it("fails after three consecutive blocks of one byte", async () => {
    const transfer = createTransfer();
    await expect(runSession(transfer, ["317F010203 9000", "04 9000"])).rejects.toThrow(ProtocolError);
    await expect(runSession(transfer, ["05 9000"])).rejects.toThrow(ProtocolError);

    await expect(runSession(transfer, ["06 9000"])).rejects.toThrow(UnreadableFileError);
  });

  it("stops at a header that declares more than maxLength", async () => {
    expect(await runSession(createTransfer(), ["31821000FF 9000"])).toEqual(parseHex("31821000FF"));
  });

  it("ignores bytes beyond the requested length", async () => {
    expect(await runSession(createTransfer(), ["3104010203 9000", "04FFFF 9000"])).toEqual(
      parseHex("3104 01020304")
    );
  });
});
