export interface LockTables {}
