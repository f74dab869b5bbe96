import type { FileStorage } from '@/lib/services/types';
import type { OperationQueue } from './operationQueue';
import type { Operation } from './operations';
import type { RecordCache } from './recordCache';

/** The newest uploads stay on the phone, to be sent again if a restore loses them. */
export const MAX_UPLOADED_FILE_COUNT = 100;

/** The files of the photos that were added on this phone. One with a queued upload always stays. */
export class PhotoFiles {
  /** Oldest first. */
  uploadedIds: readonly string[] = [];

  constructor(
    private readonly files: FileStorage,
    private readonly directory: string,
    private readonly queue: OperationQueue
  ) {}

  async load(): Promise<void> {
    const text = await this.files.readText(this.getIndexPath());
    this.uploadedIds = text ? text.split('\n') : [];
  }

  getPath(photoId: string): string {
    return `${this.directory}/${photoId}.jpg`;
  }

  async markUploaded(acknowledged: readonly Operation[]): Promise<void> {
    for (const photoId of listUploadIds(acknowledged))
      await this.saveIndex([...this.listOtherIds([photoId]), photoId]);
  }

  /** Removes the files of the uploads among `removed` that were never acknowledged. */
  removeCancelledFiles(removed: readonly Operation[]): Promise<void> {
    return this.removeFiles(
      listUploadIds(removed).filter((id) => !this.uploadedIds.includes(id))
    );
  }

  /** Removes the files of deleted photos, and those beyond the newest uploads. */
  pruneUploadedFiles(cache: RecordCache): Promise<void> {
    const excessCount = this.uploadedIds.length - MAX_UPLOADED_FILE_COUNT;
    return this.removeFiles(
      this.uploadedIds.filter(
        (id, index) => index < excessCount || cache.isDeleted('photo', id)
      )
    );
  }

  removeUploadedFiles(): Promise<void> {
    return this.removeFiles(this.uploadedIds);
  }

  /** Saves the index first, so that it never names a missing file. */
  private async removeFiles(photoIds: readonly string[]): Promise<void> {
    const queuedIds = listUploadIds(this.queue.operations);
    const removedIds = photoIds.filter((id) => !queuedIds.includes(id));
    if (removedIds.length === 0) return;
    await this.saveIndex(this.listOtherIds(removedIds));
    for (const photoId of removedIds)
      await this.files.removeFile(this.getPath(photoId));
  }

  private listOtherIds(photoIds: readonly string[]): string[] {
    return this.uploadedIds.filter((id) => !photoIds.includes(id));
  }

  private async saveIndex(uploadedIds: readonly string[]): Promise<void> {
    await this.files.writeText(this.getIndexPath(), uploadedIds.join('\n'));
    this.uploadedIds = uploadedIds;
  }

  private getIndexPath(): string {
    return `${this.directory}/uploaded.txt`;
  }
}

function listUploadIds(operations: readonly Operation[]): string[] {
  return operations
    .filter(({ action }) => action === 'upload')
    .map(({ recordId }) => recordId);
}
