/** A value that is needed could not be read. `key` is null when the key list could not be read. */
export class StorageReadError extends Error {
  constructor(key, cause) {
    super(`Could not read storage key ${key ?? 'list'}`, { cause });
    this.name = 'StorageReadError';
    this.key = key;
  }
}

export class NewerSchemaError extends Error {
  constructor(schemaVersion) {
    super(`Stored schemaVersion ${schemaVersion} is newer than this release supports`);
    this.name = 'NewerSchemaError';
  }
}
