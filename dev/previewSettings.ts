/** What the server of an exported preview writes into its page, so one export fits any API. */
export interface PreviewSettings {
  apiUrl: string;
  overlay: boolean;
}

declare global {
  var lyridPreview: PreviewSettings | undefined;
}
