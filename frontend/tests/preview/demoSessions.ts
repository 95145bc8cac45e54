/** Signs in, once per role, with the test logins that the seeded dev server prints. */
import { createApiSession, type ApiSession } from '../support/server/apiSession';
import type { DevServer } from '../support/server/devServer';
import { waitForLine } from '../support/server/serverOutput';

export type DemoRole = 'admin' | 'manager' | 'employee';

export function createDemoSessions({ apiUrl, outputLines }: DevServer) {
  const sessions: Partial<Record<DemoRole, Promise<ApiSession>>> = {};

  function listLines(linePrefix: string) {
    return outputLines.map((line) => line.trim()).filter((line) => line.startsWith(linePrefix));
  }

  /** A login line is `<appRole> <phone> <name>`. The first one of each role is used. */
  async function signIn(role: DemoRole) {
    await waitForLine(listLines, `${role} `);
    const phone = /\+\d+/.exec(listLines(`${role} `)[0]!)![0];
    return createApiSession(apiUrl, phone, listLines);
  }

  return {
    apiUrl,
    getSession: (role: DemoRole) => (sessions[role] ??= signIn(role)),
    /** For any other account, such as a new one without a workspace. */
    createSession: (phone: string) => createApiSession(apiUrl, phone, listLines),
    waitForServerLine: (linePrefix: string) => waitForLine(listLines, linePrefix),
  };
}

export type DemoSessions = ReturnType<typeof createDemoSessions>;
