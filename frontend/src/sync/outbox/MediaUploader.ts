/** Uploads the media of operations and publishes the progress. */
import { millisecondsInHour } from 'date-fns/constants';

import type { FilesAdapter } from '../../device/files';
import type { ApiClient } from '../../services/apiClient';
import { uploadMedia } from '../../services/mediaService';
import { isWithinLast } from '../../utils/isWithinLast';
import { Observable } from '../../utils/Observable';
import type { OutboxUpload } from './operation';
import type { Outbox } from './Outbox';

// The server deletes media that nothing refers to, so an older upload is repeated before its write.
const UPLOAD_VALIDITY_MS = millisecondsInHour;

export class MediaUploader extends Observable {
  private readonly progressByMediaKey = new Map<string, number>();
  private readonly uploadTimes = new Map<string, number>();

  constructor(
    private readonly api: ApiClient,
    private readonly files: FilesAdapter,
    private readonly outbox: Outbox,
  ) {
    super();
  }

  /** From 0 to 1. */
  getProgress(mediaKey: string): number {
    return this.progressByMediaKey.get(mediaKey) ?? 0;
  }

  async ensureUploaded({ mediaKey, source }: OutboxUpload): Promise<void> {
    if (isWithinLast(this.uploadTimes.get(mediaKey), UPLOAD_VALIDITY_MS)) return;

    const file = this.outbox.findUploadFile(mediaKey);
    // An earlier attempt may have uploaded it. If not, the server refuses the write.
    if (file === null) return;

    const onProgress = (progress: number): void => this.setProgress(mediaKey, progress);
    try {
      await uploadMedia(this.api, this.files, { file, mediaKey, source, onProgress });
    } catch (error) {
      this.setProgress(mediaKey, 0);
      throw error;
    }
    this.uploadTimes.set(mediaKey, Date.now());
    this.setProgress(mediaKey, 1);
  }

  private setProgress(mediaKey: string, progress: number): void {
    this.progressByMediaKey.set(mediaKey, progress);
    this.notifyListeners();
  }
}
