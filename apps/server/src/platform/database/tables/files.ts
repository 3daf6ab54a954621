export interface FileTables {
  files: { key: string; filmId: string; sizeBytes: number; sha256: string; uploadedAt: string };
}
