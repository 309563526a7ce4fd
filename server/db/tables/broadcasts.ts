export interface BroadcastRow {
  /** The `seq` of the audit entry that created it. */
  number: number;
  id: string;
  /** Null for all staff. */
  teamId: string | null;
  authorId: string;
  title: string;
  body: string;
  createdAt: number;
}

export interface BroadcastTables {
  broadcasts: BroadcastRow;
  broadcastReads: { userId: string; broadcastNumber: number; readAt: number };
}
