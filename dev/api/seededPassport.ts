/** The passport that a seeded passenger presents. It can differ from the passenger's record. */
export interface SeededPassport {
  name: string;
  /** What checking this passport shows. */
  description: string;
  /** `null` for a passenger who is on no voyage. */
  voyageName: string | null;
  bookingCode: string | null;
  mrzLines: [string, string];
  placeOfBirth: string;
}
