import { clearTimeout, setTimeout } from "node:timers";
import axios, { AxiosError, type AxiosResponse, CanceledError, type InternalAxiosRequestConfig } from "axios";
import type { HttpTransport } from "@/adapters/interfaces/system";

const sendHttpRequest = axios.getAdapter("http");

export interface TestRequest {
  /** The method and the path, such as "POST /sync/push". */
  route: string;
  params: Record<string, unknown>;
  body: unknown;
  timeoutMs: number | undefined;
}

export interface TestResponse {
  status: number;
  /** The parsed JSON, or the text of a response that is not JSON. */
  data: unknown;
}

/**
 * Replaces the network for one request. Each call of `forwardRequest` sends the request to the API.
 * A rejection reaches the device as a network error.
 */
export type Interceptor = (
  request: TestRequest,
  forwardRequest: () => Promise<TestResponse>
) => TestResponse | Promise<TestResponse>;

interface InterceptorEntry {
  routePattern: string | RegExp;
  interceptor: Interceptor;
}

/** The network of one device: real HTTP, with a request log and injectable faults. */
export class TestTransport implements HttpTransport {
  baseUrl: string;
  isOffline = false;
  /** Shortens the timeout of each request, so that a test need not wait for the real one. */
  maxTimeoutMs = Number.POSITIVE_INFINITY;
  /** Includes the requests that failed or were intercepted. */
  readonly requests: TestRequest[] = [];
  private readonly entries = new Set<InterceptorEntry>();

  constructor(baseUrl: string) {
    this.baseUrl = baseUrl;
  }

  /** Cancellation and the timeout apply even while an interceptor delays the response. */
  readonly sendRequest = (config: InternalAxiosRequestConfig): Promise<AxiosResponse> =>
    new Promise((resolve, reject) => {
      const cancelRequest = (): void => reject(new CanceledError());
      const timer = setTimeout(
        () => reject(new AxiosError("Timeout", AxiosError.ECONNABORTED)),
        Math.min(config.timeout ?? 0, this.maxTimeoutMs)
      );
      config.signal?.addEventListener?.("abort", cancelRequest);
      this.handleRequest(config)
        .then(
          (response) => resolve({ ...response, statusText: "", headers: {}, config }),
          (error) => reject(AxiosError.from(error, AxiosError.ERR_NETWORK))
        )
        .finally(() => {
          clearTimeout(timer);
          config.signal?.removeEventListener?.("abort", cancelRequest);
        });
      timer.unref();
    });

  /** The oldest matching interceptor handles a request. Returns a function that removes this one. */
  interceptRequests(routePattern: string | RegExp, interceptor: Interceptor): () => void {
    const entry = { routePattern, interceptor };
    this.entries.add(entry);
    return () => this.entries.delete(entry);
  }

  /** Resolves when the device sends the request. */
  interceptNextRequest(routePattern: string | RegExp, interceptor: Interceptor): Promise<void> {
    return new Promise((resolve) => {
      const removeInterceptor = this.interceptRequests(routePattern, (request, forwardRequest) => {
        removeInterceptor();
        resolve();
        return interceptor(request, forwardRequest);
      });
    });
  }

  listRequests(routePattern: string | RegExp): TestRequest[] {
    return this.requests.filter((request) => matchesRoute(request, routePattern));
  }

  clearRequests(): void {
    this.requests.length = 0;
  }

  private async handleRequest(config: InternalAxiosRequestConfig): Promise<TestResponse> {
    const request = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      params: config.params ?? {},
      body: typeof config.data === "string" ? JSON.parse(config.data) : config.data,
      timeoutMs: config.timeout,
    };
    this.requests.push(request);
    if (this.isOffline) {
      throw new Error("isOffline is true");
    }
    const forwardRequest = (): Promise<TestResponse> => this.forwardRequest(config);
    const entry = [...this.entries].find(({ routePattern }) => matchesRoute(request, routePattern));
    return await (entry ? entry.interceptor(request, forwardRequest) : forwardRequest());
  }

  /** Omits `signal`, because a request that has left the device can arrive after its cancellation. */
  private async forwardRequest({
    signal: _signal,
    ...config
  }: InternalAxiosRequestConfig): Promise<TestResponse> {
    const { status, data } = await sendHttpRequest({ ...config, baseURL: this.baseUrl, proxy: false });
    return { status, data: data === "" ? data : JSON.parse(data) };
  }
}

function matchesRoute({ route }: TestRequest, routePattern: string | RegExp): boolean {
  return typeof routePattern === "string" ? route === routePattern : routePattern.test(route);
}
