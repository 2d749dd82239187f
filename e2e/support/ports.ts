export const PREVIEW_PORT = 8090;
export const API_PORT = 8010;
export const SMTP_PORT = 2526;
export const MAILBOX_PORT = 2527;
