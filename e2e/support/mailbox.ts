import { MAILBOX_PORT } from './ports';

export const mailbox = {
  /** The API responds only after the delivery, so the message is there once its request is done. */
  async readCode(email: string) {
    const response = await fetch(`http://127.0.0.1:${MAILBOX_PORT}/${encodeURIComponent(email)}`);
    const code = /code is (\d{6})/.exec(await response.text())?.[1];
    if (!code) throw new Error(`The mailbox has no code for ${email}`);
    return code;
  },
};
