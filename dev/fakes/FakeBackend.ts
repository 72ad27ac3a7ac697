import { SERVER_TIME_HEADER, type Clock } from '@favonio/domain';

import type { FakeNetworkService } from './FakeNetworkService';

export const FAKE_FUNCTIONS_URL = 'https://backend.test';

/** A string matches the path with or without its query. */
type PathPattern = string | RegExp;

interface Route {
  pattern: PathPattern;
  createResponse: () => Promise<Response>;
}

function matchesPath(pattern: PathPattern, path: string): boolean {
  return typeof pattern === 'string' ? path === pattern || path.startsWith(`${pattern}?`) : pattern.test(path);
}

/** Answers the app's API requests. The route that was set last wins, and an unknown path gives HTTP 503. */
export class FakeBackend {
  readonly requestedPaths: string[] = [];
  private readonly routes: Route[] = [];

  constructor(
    private readonly clock: Clock,
    private readonly network: FakeNetworkService,
  ) {}

  fetch = async (url: string): Promise<Response> => {
    this.network.throwIfOffline();
    const path = url.replace(`${FAKE_FUNCTIONS_URL}/api`, '');
    this.requestedPaths.push(path);
    const route = this.routes.findLast(({ pattern }) => matchesPath(pattern, path));
    return route ? route.createResponse() : this.createResponse(null, 503);
  };

  setJson(pattern: PathPattern, body: unknown): void {
    this.routes.push({ pattern, createResponse: () => this.createResponse(JSON.stringify(body), 200) });
  }

  setBytes(pattern: PathPattern, body: Uint8Array<ArrayBuffer>): void {
    this.routes.push({ pattern, createResponse: () => this.createResponse(body, 200) });
  }

  setStatus(pattern: PathPattern, status: number): void {
    this.routes.push({ pattern, createResponse: () => this.createResponse(null, status) });
  }

  /** Matching requests never settle. */
  setPending(pattern: PathPattern): void {
    this.routes.push({ pattern, createResponse: () => new Promise(() => {}) });
  }

  private async createResponse(body: BodyInit | null, status: number): Promise<Response> {
    return new Response(body, { status, headers: { [SERVER_TIME_HEADER]: String(this.clock.getNowMs()) } });
  }
}
