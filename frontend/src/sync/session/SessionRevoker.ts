/**
 * Revokes signed-out sessions on the server, which also ends their pushes. A sign-out without a
 * connection is revoked when one returns, whoever is signed in by then.
 */
import { ApiError, isSessionError } from '../../services/ApiError';
import { createApiClient } from '../../services/apiClient';
import { revokeCurrentSession } from '../../services/sessionService';
import { createSerialQueue } from '../../utils/serialQueue';
import type { AppDependencies } from '../appDependencies';
import { loadUnrevokedTokens, saveUnrevokedTokens } from './sessionStorage';

export class SessionRevoker {
  private readonly runSerially = createSerialQueue();

  constructor(private readonly dependencies: AppDependencies) {}

  addToken(token: string): Promise<void> {
    return this.updateTokens((tokens) => [...tokens, token]);
  }

  /** Runs in the background. A token whose request fails is kept for the next call. */
  revokeSessions(): void {
    const { device, reportError } = this.dependencies;
    loadUnrevokedTokens(device)
      .then((tokens) => Promise.all(tokens.map((token) => this.revokeSession(token))))
      .catch(reportError);
  }

  private async revokeSession(token: string): Promise<void> {
    const { apiUrl, connection } = this.dependencies;
    try {
      await revokeCurrentSession(createApiClient({ apiUrl, token, connection }));
    } catch (error) {
      const isAlreadyEnded = error instanceof ApiError && isSessionError(error);
      if (!isAlreadyEnded) throw error;
    }
    await this.updateTokens((tokens) => tokens.filter((other) => other !== token));
  }

  private updateTokens(update: (tokens: string[]) => string[]): Promise<void> {
    const { device } = this.dependencies;
    return this.runSerially(async () =>
      saveUnrevokedTokens(device, update(await loadUnrevokedTokens(device))),
    );
  }
}
