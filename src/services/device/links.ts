export interface Links {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Opens the share sheet, and also resolves when the user cancels it. */
  shareText(message: string): Promise<void>;
}
