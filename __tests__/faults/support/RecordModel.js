/**
 * Returns the text of each record by path. A client's path is its family name and its text is its
 * given name. The path of a note or history entry is `<family name>/<id>`.
 */
export function mapTextsByPath({client = [], note = [], historyEntry = []}) {
  const namesById = new Map(client.map(({id, familyName}) => [id, familyName]));
  const buildPath = ({clientId, id}) => `${namesById.get(clientId)}/${id}`;
  return new Map([
    ...client.map(record => [record.familyName, record.givenName]),
    ...note.map(record => [buildPath(record), record.body]),
    ...historyEntry.map(record => [buildPath(record), record.summary]),
  ]);
}

/**
 * The texts that each record may have, given what the user was told. Null stands for an absent
 * record. A record has several allowed texts only while a change is not shown as saved yet.
 */
export default class RecordModel {
  allowedTextsByPath = new Map();
  pendingWrites = new Set();

  resetTexts(textsByPath) {
    this.allowedTextsByPath.clear();
    textsByPath.forEach((text, path) => this.requireText(path, text));
  }

  getAllowedTexts(path) {
    return this.allowedTextsByPath.get(path) ?? [null];
  }

  requireText(path, text) {
    this.allowedTextsByPath.set(path, [text]);
  }

  allowText(path, text) {
    this.allowedTextsByPath.set(path, [...this.getAllowedTexts(path), text]);
  }

  /** Requires `text` once `promise` resolves. A write that rejects must change nothing. */
  trackWrite(path, text, promise) {
    const write = {path, text};
    this.pendingWrites.add(write);
    Promise.allSettled([promise]).then(([{status}]) => {
      this.pendingWrites.delete(write);
      if (status === 'fulfilled') {
        this.requireText(path, text);
      }
    });
  }

  /** Returns the model of a snapshot that starts now, which may include the pending writes. */
  createSnapshot() {
    const snapshot = new RecordModel();
    snapshot.allowedTextsByPath = new Map(this.allowedTextsByPath);
    this.pendingWrites.forEach(({path, text}) =>
      snapshot.allowText(path, text),
    );
    return snapshot;
  }

  /** Lists the records of `textsByPath` that are lost, outdated or back after their deletion. */
  listViolations(textsByPath) {
    const paths = new Set([
      ...this.allowedTextsByPath.keys(),
      ...textsByPath.keys(),
    ]);
    const isOfAbsentClient = path =>
      path.includes('/') && !textsByPath.has(path.split('/')[0]);
    return Array.from(paths)
      .filter(path => !isOfAbsentClient(path))
      .map(path => ({
        path,
        actual: textsByPath.get(path) ?? null,
        allowed: this.getAllowedTexts(path),
      }))
      .filter(({actual, allowed}) => !allowed.includes(actual));
  }
}
