import cors from "cors";
import express, { type Express } from "express";
import { z } from "zod";
import { createFaultRouter } from "@/dev/api/createFaultRouter";
import { type FaultSettings, faultSettingsSchema, NO_FAULTS } from "@/dev/api/faultSettings";
import { searchPassports } from "@/dev/seed/searchPassports";
import { type AppOptions, createApp } from "@/server/createApp";
import { createErrorHandler } from "@/server/http/createErrorHandler";
import { createJsonParser, parseRequestInput } from "@/server/http/requestParsing";

const passportQuerySchema = z.object({ q: z.string().default("") });

export interface DevApi {
  app: Express;
  setFaults(changes: Partial<FaultSettings>): void;
}

/** Returns the production API behind CORS, the `/dev` routes and the fault middleware. */
export function createDevApi(options: AppOptions): DevApi {
  let faults = NO_FAULTS;

  function setFaults(changes: Partial<FaultSettings>): void {
    faults = { ...faults, ...changes };
  }

  const app = express();
  app.use(cors());
  app.get("/dev/faults", (_request, response) => {
    response.json(faults);
  });
  app.put("/dev/faults", createJsonParser(), (request, response) => {
    setFaults(parseRequestInput(faultSettingsSchema.partial(), request.body));
    response.json(faults);
  });
  app.get("/dev/passports", async (request, response) => {
    const { q: query } = parseRequestInput(passportQuerySchema, request.query);
    response.json({ passports: await searchPassports(options.storage, query) });
  });
  app.use(createFaultRouter(() => faults));
  app.use(createApp(options));
  app.use(createErrorHandler(options.logger));
  return { app, setFaults };
}
