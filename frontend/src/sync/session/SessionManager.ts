/** Restores, starts and ends the session, and opens the runtime of the signed-in member. */
import { replaceEqualDeep } from '@tanstack/react-query';

import type { Me } from '../../api';
import type { ApiError } from '../../services/ApiError';
import { createApiClient, type ApiClient } from '../../services/apiClient';
import { getMe } from '../../services/sessionService';
import {
  selectMe,
  sessionEnded,
  sessionLoaded,
  type SignOutReason,
} from '../../store/slices/sessionSlice';
import { restoreSettings } from '../../store/slices/settingsSlice';
import { createSerialQueue } from '../../utils/serialQueue';
import type { AppDependencies } from '../appDependencies';
import { openMemberRuntime, type MemberRuntime } from '../memberRuntime';
import { SessionRevoker } from './SessionRevoker';
import { deleteSessionFiles, deleteSessionToken, loadSession, saveSession } from './sessionStorage';

export class SessionManager {
  /** The client for the current token. */
  api: ApiClient;
  /** Not null while the session status is `member`. */
  memberRuntime: MemberRuntime | null = null;

  private token: string | null = null;
  private isStopped = false;
  private readonly revoker: SessionRevoker;
  /** Orders changes of the session state. Its jobs make no request, so sign-out never waits. */
  private readonly runTransition = createSerialQueue();
  /** Orders `/me` requests, so that an older response never replaces a newer one. */
  private readonly runRefresh = createSerialQueue();

  constructor(readonly dependencies: AppDependencies) {
    this.api = this.createClient(null);
    this.revoker = new SessionRevoker(dependencies);
  }

  /** Returns the function that stops all background work. */
  start(): () => void {
    const { connection, device, reportError, store } = this.dependencies;
    this.isStopped = false;
    const unsubscribeFromNetwork = device.network.subscribe((isConnected) => {
      connection.setNetworkConnected(isConnected);
    });
    const unsubscribeFromConnection = connection.subscribe(() => {
      if (connection.isOnline()) this.revoker.revokeSessions();
    });
    this.revoker.revokeSessions();
    this.restoreSession().catch((error: unknown) => {
      reportError(error);
      store.dispatch(sessionEnded(null));
    });

    return () => {
      this.isStopped = true;
      unsubscribeFromNetwork();
      unsubscribeFromConnection();
      this.closeMemberRuntime().catch(reportError);
    };
  }

  /** Starts the session of `token`, which a sign-in route returned. */
  readonly completeSignIn = async (token: string): Promise<void> => {
    const me = await getMe(this.createClient(token));
    if (this.token !== null && this.token !== token) await this.signOut();
    await this.runTransition(async () => {
      await saveSession(this.dependencies.device, token, me);
      await this.applySession(token, me);
    });
  };

  /** Fetches `/me` again, for example after a change of the member, workspace or membership. */
  readonly refreshSession = (): Promise<void> =>
    this.runRefresh(async () => {
      const { token, api } = this;
      if (token === null) return;
      const me = await getMe(api);
      this.revoker.revokeSessions();
      await this.runTransition(async () => {
        if (token !== this.token || this.isStopped) return;
        await saveSession(this.dependencies.device, token, me);
        await this.applySession(token, me);
      });
    });

  readonly signOut = (): Promise<void> =>
    this.runTransition(async () => {
      if (this.token === null) return;
      await this.revoker.addToken(this.token);
      await this.endSession(null, 'cache');
      this.revoker.revokeSessions();
    });

  /** Ends the session of a deleted account and erases all of its data from the phone. */
  readonly eraseSession = (): Promise<void> =>
    this.runTransition(() => this.endSession(null, 'root'));

  private async restoreSession(): Promise<void> {
    const { device, store } = this.dependencies;
    const [session] = await Promise.all([loadSession(device), store.dispatch(restoreSettings())]);
    if (session === null) {
      await deleteSessionFiles(device);
      store.dispatch(sessionEnded(null));
      return;
    }

    const { token, me } = session;
    if (me === null) return this.completeSignIn(token);
    await this.runTransition(() => this.applySession(token, me));
    // The runtime of a member refreshes `/me` itself.
    if (me.member === null) this.refreshSession().catch(this.dependencies.reportError);
  }

  private async applySession(token: string, me: Me): Promise<void> {
    const { store } = this.dependencies;
    if (token !== this.token) this.setToken(token);

    if (this.memberRuntime && this.memberRuntime.memberId !== me.member?.id) {
      // The membership has ended, so its outbox can never be sent.
      store.dispatch(sessionLoaded({ ...me, member: null, workspace: null }));
      await this.closeMemberRuntime('root');
    }
    if (me.member && !this.memberRuntime) {
      this.memberRuntime = await openMemberRuntime(this.dependencies, {
        memberId: me.member.id,
        token,
        createClient: (signal) => this.createClient(token, signal),
        refreshSession: this.refreshSession,
      });
    }

    if (this.isStopped) await this.closeMemberRuntime();
    else store.dispatch(sessionLoaded(replaceEqualDeep(selectMe(store.getState()), me)));
  }

  private async endSession(
    reason: SignOutReason | null,
    directoryToErase: 'cache' | 'root',
  ): Promise<void> {
    await deleteSessionToken(this.dependencies.device);
    this.setToken(null);
    this.dependencies.store.dispatch(sessionEnded(reason));
    await this.closeMemberRuntime(directoryToErase);
    await deleteSessionFiles(this.dependencies.device);
  }

  private async closeMemberRuntime(directoryToErase?: 'cache' | 'root'): Promise<void> {
    const { device, queryClient } = this.dependencies;
    const runtime = this.memberRuntime;
    this.memberRuntime = null;
    await runtime?.close();
    queryClient.clear();
    if (runtime && directoryToErase) {
      await device.files.deleteDirectory(runtime.directories[directoryToErase]);
    }
  }

  private setToken(token: string | null): void {
    this.token = token;
    this.api = this.createClient(token);
  }

  private createClient(token: string | null, signal?: AbortSignal): ApiClient {
    const { apiUrl, connection, reportError } = this.dependencies;
    const onSessionError = (error: ApiError): void => {
      this.runTransition(async () => {
        // A late response to an earlier session must not end the current one.
        if (token === null || token !== this.token) return;
        if (error.status === 401) return this.endSession('sessionExpired', 'cache');
        const hasUnsentWork = this.memberRuntime?.outbox.hasOperations();
        const reason = hasUnsentWork ? 'memberRemovedWithUnsentWork' : 'memberRemoved';
        await this.endSession(reason, 'root');
      }).catch(reportError);
    };
    return createApiClient({ apiUrl, token, connection, signal, onSessionError });
  }
}
