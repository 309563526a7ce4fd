export interface PasswordTables {
  resetLinks: { tokenHash: string; userId: string; sentAt: number };
}
