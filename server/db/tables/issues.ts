import type { IssueCategory, IssueStatus, Severity } from "../../../domain/issues";

export interface IssueRow {
  /** The `seq` of the audit entry that created it. */
  number: number;
  /** The `seq` of the audit entry of its latest change. */
  revision: number;
  id: string;
  reporterId: string;
  title: string;
  description: string;
  category: IssueCategory;
  severity: Severity;
  status: IssueStatus;
  locationText: string | null;
  /** The folded title and location. */
  searchKey: string;
  /** See `urgencyOf`. */
  urgency: number;
  /** A JSON array of the photos that have arrived, in the order in which they are shown. */
  photoKeys: string;
  /** A JSON array of the photos that the report announced. */
  announcedPhotos: string;
  resolvedAt: number | null;
  resolvedById: string | null;
  /** It was first made in Notion. The default is 0. */
  fromNotion?: 0 | 1;
  notionPageId: string | null;
  createdAt: number;
  updatedAt: number;
}

export interface IssueTables {
  issues: IssueRow;
  issueTeams: { issueNumber: number; teamId: string };
  photos: { key: string; issueNumber: number; thumb: Buffer; image: Buffer };
}
