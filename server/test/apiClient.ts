import supertest, { type Test } from 'supertest';
import type { ApiError } from '../src/http/appError.js';
import { assertDocumentedResponse } from './openApiValidation.js';

/** The type of a value after JSON serialization. */
type Json<Value> = Value extends Date
  ? string
  : Value extends object
    ? { [Key in keyof Value]: Json<Value[Key]> }
    : Value;

export interface ApiResponse<Body = object> {
  status: number;
  headers: Record<string, string>;
  text: string;
  body: Body & Partial<ApiError>;
}

/** Sends HTTP requests and validates every response against the OpenAPI document. */
export class ApiClient {
  constructor(
    private readonly baseUrl: string,
    private readonly headers: Record<string, string> = {},
  ) {}

  withHeaders(headers: Record<string, string>) {
    return new ApiClient(this.baseUrl, { ...this.headers, ...headers });
  }

  withToken(token: string) {
    return this.withHeaders({ Authorization: `Bearer ${token}` });
  }

  get<Body = object>(path: string) {
    return this.sendRequest<Json<Body>>('get', path);
  }

  post<Body = object>(path: string, body?: object) {
    return this.sendRequest<Json<Body>>('post', path, request =>
      request.send(body),
    );
  }

  put<Body = object>(path: string, body: object) {
    return this.sendRequest<Json<Body>>('put', path, request =>
      request.send(body),
    );
  }

  async sendRequest<Body = object>(
    method: 'get' | 'post' | 'put' | 'options',
    path: string,
    configureRequest = (request: Test) => request,
  ): Promise<ApiResponse<Body>> {
    const response = await configureRequest(
      supertest(this.baseUrl)[method](path).set(this.headers),
    );
    assertDocumentedResponse(method, path, response);
    const { status, headers, text, body } = response;
    return { status, headers, text, body };
  }
}

/** For arrange steps, which must fail at once if their request is refused. */
export function getSuccessBody<Body>(response: ApiResponse<Body>): Body {
  if (response.status >= 300) {
    throw new Error(
      `Expected status=2xx, actual status=${response.status}: ${response.text}`,
    );
  }
  return response.body;
}
