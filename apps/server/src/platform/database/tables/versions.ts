export interface VersionTables {}
