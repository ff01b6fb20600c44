// The standardized elliptic curves of ICAO 9303-11 §9.5.1. Those that @noble/curves lacks
// have the domain parameters of FIPS 186-4 (NIST) and RFC 5639 (brainpool).
import type { WeierstrassOpts } from "@noble/curves/abstract/weierstrass.js";
import { brainpoolP256r1, brainpoolP384r1, brainpoolP512r1 } from "@noble/curves/misc.js";
import { p256, p384, p521 } from "@noble/curves/nist.js";
import { hexToNumber } from "@noble/curves/utils.js";

export type CurveParameters = WeierstrassOpts<bigint>;

interface Curve {
  name: string;
  /** Identifies the curve in EF.CardAccess. */
  parameterId: number;
  /** Identifies the curve in a certificate. */
  oid: string;
  parameters: CurveParameters;
}

/** Defines y² = x³ + ax + b modulo p, with the generator (x, y) of prime order n. */
function defineCurve(hex: Record<"p" | "a" | "b" | "x" | "y" | "n", string>): CurveParameters {
  return {
    p: hexToNumber(hex.p),
    a: hexToNumber(hex.a),
    b: hexToNumber(hex.b),
    Gx: hexToNumber(hex.x),
    Gy: hexToNumber(hex.y),
    n: hexToNumber(hex.n),
    h: 1n,
  };
}

export const CURVES: readonly Curve[] = [
  {
    name: "prime192v1",
    parameterId: 8,
    oid: "1.2.840.10045.3.1.1",
    parameters: defineCurve({
      p: "FFFFFFFFFFFFFFFFFFFFFFFFFFFFFFFEFFFFFFFFFFFFFFFF",
      a: "FFFFFFFFFFFFFFFFFFFFFFFFFFFFFFFEFFFFFFFFFFFFFFFC",
      b: "64210519E59C80E70FA7E9AB72243049FEB8DEECC146B9B1",
      x: "188DA80EB03090F67CBF20EB43A18800F4FF0AFD82FF1012",
      y: "07192B95FFC8DA78631011ED6B24CDD573F977A11E794811",
      n: "FFFFFFFFFFFFFFFFFFFFFFFF99DEF836146BC9B1B4D22831",
    }),
  },
  {
    name: "brainpoolP192r1",
    parameterId: 9,
    oid: "1.3.36.3.3.2.8.1.1.3",
    parameters: defineCurve({
      p: "C302F41D932A36CDA7A3463093D18DB78FCE476DE1A86297",
      a: "6A91174076B1E0E19C39C031FE8685C1CAE040E5C69A28EF",
      b: "469A28EF7C28CCA3DC721D044F4496BCCA7EF4146FBF25C9",
      x: "C0A0647EAAB6A48753B033C56CB0F0900A2F5C4853375FD6",
      y: "14B690866ABD5BB88B5F4828C1490002E6773FA2FA299B8F",
      n: "C302F41D932A36CDA7A3462F9E9E916B5BE8F1029AC4ACC1",
    }),
  },
  {
    name: "secp224r1",
    parameterId: 10,
    oid: "1.3.132.0.33",
    parameters: defineCurve({
      p: "FFFFFFFFFFFFFFFFFFFFFFFFFFFFFFFF000000000000000000000001",
      a: "FFFFFFFFFFFFFFFFFFFFFFFFFFFFFFFEFFFFFFFFFFFFFFFFFFFFFFFE",
      b: "B4050A850C04B3ABF54132565044B0B7D7BFD8BA270B39432355FFB4",
      x: "B70E0CBD6BB4BF7F321390B94A03C1D356C21122343280D6115C1D21",
      y: "BD376388B5F723FB4C22DFE6CD4375A05A07476444D5819985007E34",
      n: "FFFFFFFFFFFFFFFFFFFFFFFFFFFF16A2E0B8F03E13DD29455C5C2A3D",
    }),
  },
  {
    name: "brainpoolP224r1",
    parameterId: 11,
    oid: "1.3.36.3.3.2.8.1.1.5",
    parameters: defineCurve({
      p: "D7C134AA264366862A18302575D1D787B09F075797DA89F57EC8C0FF",
      a: "68A5E62CA9CE6C1C299803A6C1530B514E182AD8B0042A59CAD29F43",
      b: "2580F63CCFE44138870713B1A92369E33E2135D266DBB372386C400B",
      x: "0D9029AD2C7E5CF4340823B2A87DC68C9E4CE3174C1E6EFDEE12C07D",
      y: "58AA56F772C0726F24C6B89E4ECDAC24354B9E99CAA3F6D3761402CD",
      n: "D7C134AA264366862A18302575D0FB98D116BC4B6DDEBCA3A5A7939F",
    }),
  },
  { name: "prime256v1", parameterId: 12, oid: "1.2.840.10045.3.1.7", parameters: p256.Point.CURVE() },
  {
    name: "brainpoolP256r1",
    parameterId: 13,
    oid: "1.3.36.3.3.2.8.1.1.7",
    parameters: brainpoolP256r1.Point.CURVE(),
  },
  {
    name: "brainpoolP320r1",
    parameterId: 14,
    oid: "1.3.36.3.3.2.8.1.1.9",
    parameters: defineCurve({
      p: "D35E472036BC4FB7E13C785ED201E065F98FCFA6F6F40DEF4F92B9EC7893EC28FCD412B1F1B32E27",
      a: "3EE30B568FBAB0F883CCEBD46D3F3BB8A2A73513F5EB79DA66190EB085FFA9F492F375A97D860EB4",
      b: "520883949DFDBC42D3AD198640688A6FE13F41349554B49ACC31DCCD884539816F5EB4AC8FB1F1A6",
      x: "43BD7E9AFB53D8B85289BCC48EE5BFE6F20137D10A087EB6E7871E2A10A599C710AF8D0D39E20611",
      y: "14FDD05545EC1CC8AB4093247F77275E0743FFED117182EAA9C77877AAAC6AC7D35245D1692E8EE1",
      n: "D35E472036BC4FB7E13C785ED201E065F98FCFA5B68F12A32D482EC7EE8658E98691555B44C59311",
    }),
  },
  { name: "secp384r1", parameterId: 15, oid: "1.3.132.0.34", parameters: p384.Point.CURVE() },
  {
    name: "brainpoolP384r1",
    parameterId: 16,
    oid: "1.3.36.3.3.2.8.1.1.11",
    parameters: brainpoolP384r1.Point.CURVE(),
  },
  {
    name: "brainpoolP512r1",
    parameterId: 17,
    oid: "1.3.36.3.3.2.8.1.1.13",
    parameters: brainpoolP512r1.Point.CURVE(),
  },
  { name: "secp521r1", parameterId: 18, oid: "1.3.132.0.35", parameters: p521.Point.CURVE() },
];
