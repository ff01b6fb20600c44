/** The English names of the ICAO 9303 nationality codes outside ISO 3166. */
export const ICAO_CODE_NAMES: Record<string, string> = {
  GBD: "British Overseas Territories citizen",
  GBN: "British National (Overseas)",
  GBO: "British Overseas citizen",
  GBP: "British protected person",
  GBS: "British subject",
  RKS: "Kosovo",
  UNO: "United Nations",
  XXA: "Stateless person",
  XXB: "Refugee",
  XXC: "Other refugee",
  XXX: "Unspecified nationality",
};
