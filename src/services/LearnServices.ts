export interface FileStore {
  deleteAccountFiles(accountId: string): Promise<void>;
}

export interface LearnServices {
  files: FileStore;
}
