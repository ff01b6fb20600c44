import type { Channel } from "@/chip/apdu/channel";
import type { GetRandomBytes } from "@/chip/types";
import type { AccessKey } from "@/domain/mrz/types";

/** The inputs of BAC and PACE. ICAO 9303 calls the reading side the terminal. */
export interface Terminal {
  plainChannel: Channel;
  accessKey: AccessKey;
  getRandomBytes: GetRandomBytes;
}
