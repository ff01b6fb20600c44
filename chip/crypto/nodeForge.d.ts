// @types/node-forge declares only the package's index.
declare module "node-forge/lib/des";
declare module "node-forge/lib/forge" {
  import type { cipher, util } from "node-forge";

  const forge: { cipher: typeof cipher; util: typeof util };
  export default forge;
}
