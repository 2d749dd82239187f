/** A local SMTP server. `GET /<address>` on MAILBOX_PORT returns the last message to an address. */
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { MAILBOX_PORT, SMTP_PORT } from './ports';

const HOST = '127.0.0.1';
const messagesByRecipient = new Map<string, string>();

const httpServer = createServer((request, response) => {
  const message = messagesByRecipient.get(decodeURIComponent(String(request.url).slice(1)));
  response.writeHead(message === undefined ? 404 : 200).end(message);
});

new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onData: async (stream, { envelope }, confirmDelivery) => {
    const message = await text(stream);
    for (const { address } of envelope.rcptTo) messagesByRecipient.set(address, message);
    confirmDelivery();
  },
}).listen(SMTP_PORT, HOST, () => httpServer.listen(MAILBOX_PORT, HOST));
