import { Router } from "express";
import { ApiError } from "@/server/http/ApiError";
import type { ServerStorage } from "@/server/storage/types";

export function createHealthRouter(storage: ServerStorage): Router {
  return Router().get("/health", async (_request, response) => {
    try {
      await storage.checkConnection();
    } catch (error) {
      throw new ApiError("databaseUnavailable", "The database does not answer", { cause: error });
    }
    response.json({ status: "ok" });
  });
}
