/** Combines the network state of the phone with the outcome of the latest request. */
import { Observable } from '../utils/Observable';

export class ConnectionMonitor extends Observable {
  private isNetworkConnected = true;
  private isServerReachable = true;

  readonly hasNetwork = (): boolean => this.isNetworkConnected;

  /** False also on a network that does not reach the server, such as a captive portal. */
  readonly isOnline = (): boolean => this.isNetworkConnected && this.isServerReachable;

  setNetworkConnected(isConnected: boolean): void {
    if (isConnected === this.isNetworkConnected) return;
    this.isNetworkConnected = isConnected;
    this.isServerReachable = true;
    this.notifyListeners();
  }

  setServerReachable(isReachable: boolean): void {
    if (isReachable === this.isServerReachable) return;
    this.isServerReachable = isReachable;
    this.notifyListeners();
  }
}
