import express, { type RequestHandler } from "express";
import { API_PATH, WEB_EXPORT_DIRECTORY } from "@/e2e/support/settings";
import { startHttpServer } from "@/server/http/startHttpServer";

/** Serves the exported dev entry and `apiHandler` from one free loopback port. */
export function serveWebApp(apiHandler: RequestHandler): ReturnType<typeof startHttpServer> {
  const app = express()
    .use(API_PATH, apiHandler)
    .use(express.static(WEB_EXPORT_DIRECTORY))
    .use((_request, response) => response.sendFile("index.html", { root: WEB_EXPORT_DIRECTORY }));
  return startHttpServer(app, { host: "127.0.0.1", port: 0 });
}
