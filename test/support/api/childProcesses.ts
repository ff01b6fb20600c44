import { type ChildProcessWithoutNullStreams, spawn } from "node:child_process";
import { once } from "node:events";

const LISTENING_URL_PATTERN = /"url":"([^"]+)"/;

interface ScriptOptions {
  /** The script's whole environment. */
  settings?: Record<string, string>;
  args?: string[];
  input?: string;
}

interface ScriptResult {
  exitCode: number | null;
  stdout: string;
  stderr: string;
}

interface RunningScript {
  child: ChildProcessWithoutNullStreams;
  result: Promise<ScriptResult>;
}

export interface ServerProcess {
  url: string;
  stop(signal?: NodeJS.Signals): Promise<ScriptResult>;
}

function startScript(path: string, { settings, args = [], input }: ScriptOptions): RunningScript {
  const child = spawn(process.execPath, ["--import", "tsx", path, ...args], {
    env: { ...settings, NODE_ENV: "production" },
  });
  const output = { stdout: "", stderr: "" };
  for (const stream of ["stdout", "stderr"] as const) {
    child[stream].setEncoding("utf8").on("data", (text) => {
      output[stream] += text;
    });
  }
  child.stdin.end(input);
  return { child, result: once(child, "close").then(([exitCode]) => ({ exitCode, ...output })) };
}

/** Runs a TypeScript entry point in its own process until it exits. */
export function runScript(path: string, options: ScriptOptions): Promise<ScriptResult> {
  return startScript(path, options).result;
}

/** Starts a server entry point in its own process on a free loopback port, and waits until it listens. */
export function startServerProcess(path: string, settings: Record<string, string>): Promise<ServerProcess> {
  const { child, result } = startScript(path, { settings: { HOST: "127.0.0.1", PORT: "0", ...settings } });

  function stop(signal: NodeJS.Signals = "SIGTERM"): Promise<ScriptResult> {
    child.kill(signal);
    return result;
  }

  return new Promise((resolve, reject) => {
    child.stdout.on("data", (text: string) => {
      const url = text.match(LISTENING_URL_PATTERN)?.[1];
      if (url) {
        resolve({ url, stop });
      }
    });
    result.then(({ exitCode, stderr }) =>
      reject(new Error(`${path} exited with code ${exitCode}: ${stderr}`))
    );
  });
}
