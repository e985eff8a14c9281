/** Arranges test data through the HTTP API. */
import type { APIRequestContext } from '@playwright/test';

import accounts from '../../dev/accounts.json';
import type { paths } from '../../src/api/schema';

type JsonBody<Message> = Message extends { content: { 'application/json': infer Body } }
  ? Body
  : never;

export type Session = JsonBody<paths['/auth/login']['post']['responses'][200]>;
export type ProjectInput = JsonBody<paths['/projects']['post']['requestBody']>;
export type Project = JsonBody<paths['/projects']['post']['responses'][201]>;
export type StaffRole = 'admin' | 'supervisor';
export type Fault = '429' | '422' | 'timeout';

export interface RecordedPush {
  token: string;
  title: string;
  body: string;
  url: string;
}

/** The time at which each test starts. The default project is planned at 49.73% on this date. */
export const DEFAULT_NOW = '2025-07-01T09:00:00+07:00';

const DEFAULT_PROJECT: ProjectInput = {
  name: 'Peningkatan Jalan Pandanaran',
  category: 'road',
  contractor: 'PT Marga Sentosa',
  lat: -6.9876,
  lng: 110.4167,
  address: 'Jl. Pandanaran, Semarang Selatan',
  start_date: '2025-01-01',
  end_date: '2025-12-31',
  budget_ceiling: 1_500_000_000,
  contract_value: 1_250_000_000,
  disbursed: 500_000_000,
  actual_pct: 50,
  published: true,
};

/** A test login from dev/accounts.json, which has two for each role. */
export function getStaffAccount(role: StaffRole, index = 0) {
  const account = accounts.filter((candidate) => candidate.role === role)[index];
  if (!account) {
    throw new Error(`dev/accounts.json has no ${role} at index ${index}`);
  }
  return account;
}

export class TestApi {
  private readonly sessionsByEmail = new Map<string, Session>();

  constructor(private readonly request: APIRequestContext) {}

  /** Sends any request, as a viewer unless `session` is given. Throws unless it succeeds. */
  async send<Result = void>(
    method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
    path: string,
    { session, ...options }: Parameters<APIRequestContext['fetch']>[1] & { session?: Session } = {},
  ): Promise<Result> {
    const response = await this.request.fetch(path, {
      method,
      headers: session && { Authorization: `Bearer ${session.token}` },
      failOnStatusCode: true,
      ...options,
    });
    return response.status() === 204 ? (undefined as Result) : response.json();
  }

  async getStaffSession(role: StaffRole, index = 0): Promise<Session> {
    const { email, password } = getStaffAccount(role, index);
    const session =
      this.sessionsByEmail.get(email) ??
      (await this.send<Session>('POST', '/auth/login', { data: { email, password } }));
    this.sessionsByEmail.set(email, session);
    return session;
  }

  createCitizen(displayName = 'Siti Rahayu'): Promise<Session> {
    return this.send('POST', '/dev/citizens', { data: { display_name: displayName } });
  }

  /** A new citizen, the first test login of a staff role, or the given session itself. */
  async resolveSession(account: StaffRole | 'citizen' | Session): Promise<Session> {
    if (typeof account !== 'string') {
      return account;
    }
    return account === 'citizen' ? this.createCitizen() : this.getStaffSession(account);
  }

  /** A published, on-track project with a linear schedule, assigned to the first supervisor. */
  async createProject(overrides: Partial<ProjectInput> = {}): Promise<Project> {
    const supervisor = await this.getStaffSession('supervisor');
    return this.send('POST', '/projects', {
      session: await this.getStaffSession('admin'),
      data: { ...DEFAULT_PROJECT, supervisor_ids: [supervisor.profile.id], ...overrides },
    });
  }

  /** Sets the server's clock only. A long jump forwards expires the sessions made before it. */
  async setServerClock(now: string): Promise<void> {
    await this.send('PUT', '/dev/clock', { data: { now } });
    this.sessionsByEmail.clear();
  }

  /** Fails the next `requestCount` requests to `path`. */
  setFault(path: string, fault: Fault, requestCount = 1): Promise<void> {
    return this.send('PUT', '/dev/faults', { data: { path, fault, request_count: requestCount } });
  }

  async listPushes(): Promise<RecordedPush[]> {
    return (await this.send<{ items: RecordedPush[] }>('GET', '/dev/pushes')).items;
  }
}
