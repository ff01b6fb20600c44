import { EventEmitter, once } from "node:events";
import { noop } from "es-toolkit";
import { startHttpServer } from "@/server/http/startHttpServer";

const HOST = "127.0.0.1";

async function startPendingRequest() {
  const requests = new EventEmitter();
  const server = await startHttpServer((_request, response) => requests.emit("received", response), {
    host: HOST,
    port: 0,
  });
  const responseText = fetch(server.url).then((response) => response.text());
  const [serverResponse] = await once(requests, "received");
  return { server, serverResponse, responseText };
}

it("completes a request in progress during the grace period", async () => {
  const { server, serverResponse, responseText } = await startPendingRequest();

  const closing = server.close(60_000);
  serverResponse.end("complete");
  await closing;

  expect(await responseText).toBe("complete");
});

it("aborts a request that outlasts the grace period", async () => {
  const { server, responseText } = await startPendingRequest();

  const closing = server.close(0);

  await expect(responseText).rejects.toThrow("fetch failed");
  await closing;
});

it("names PORT when the port is in use", async () => {
  const server = await startHttpServer(noop, { host: HOST, port: 0 });
  const port = Number(new URL(server.url).port);

  const secondStart = startHttpServer(noop, { host: HOST, port }).finally(() => server.close(0));

  await expect(secondStart).rejects.toThrow(`Cannot listen on HOST 127.0.0.1, PORT ${port}`);
});
