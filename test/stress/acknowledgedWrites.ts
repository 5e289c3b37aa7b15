type Fields = Record<string, unknown>;

/** The state that the server's success responses promise, by document path. */
export class AcknowledgedWrites {
  readonly fieldsByPath = new Map<string, Fields>();
  /** Takes precedence over `fieldsByPath`: the response to an earlier edit can arrive later. */
  readonly deletedPaths = new Set<string>();
  readonly deletedUserIds: string[] = [];
  readonly partnerCodes: string[] = [];

  recordWrite(path: string, fields: Fields): void {
    this.fieldsByPath.set(path, { ...this.fieldsByPath.get(path), ...fields });
  }

  recordAccountDeletion(userId: string): void {
    this.deletedUserIds.push(userId);
    this.deletedPaths.add(`users/${userId}`);
    for (const [path, fields] of this.fieldsByPath) {
      if (fields.userId !== userId) {
        continue;
      }
      if (path.startsWith('reviews/')) {
        this.recordWrite(path, { userId: null });
      } else {
        this.deletedPaths.add(path);
      }
    }
  }
}
