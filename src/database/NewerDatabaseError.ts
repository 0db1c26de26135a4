/** The database was migrated by a newer version of the app. Nothing was written to it. */
export class NewerDatabaseError extends Error {
  constructor(schemaVersion: number, supportedVersion: number) {
    super(`schemaVersion ${schemaVersion} is above supportedVersion ${supportedVersion}`);
    this.name = 'NewerDatabaseError';
  }
}
