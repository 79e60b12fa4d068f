import { once } from 'node:events';
import { createServer } from 'node:http';
import { json, text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';
import { createCodeSender } from '../../../src/accounts/auth/codeSender.js';

const MESSAGE = {
  channel: 'phone',
  destination: '+201001234567',
  code: '123456',
  subject: 'Code',
  text: 'Code 123456',
};

async function startGateway(status) {
  const requests = [];
  const gateway = createServer(async (request, response) => {
    requests.push({
      authorization: request.headers.authorization,
      body: await json(request),
    });
    response.writeHead(status).end();
  }).listen(0, '127.0.0.1');
  await once(gateway, 'listening');
  onTestFinished(() => gateway.close());
  return { url: `http://127.0.0.1:${gateway.address().port}`, requests };
}

async function startSmtpServer() {
  const mails = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, callback) {
      mails.push({
        recipient: session.envelope.rcptTo[0].address,
        source: await text(stream),
      });
      callback();
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => smtpServer.close());
  return { url: `smtp://127.0.0.1:${smtpServer.server.address().port}`, mails };
}

it('posts a phone code to the gateway with the bearer token', async () => {
  const gateway = await startGateway(200);

  await createCodeSender({
    SMS_GATEWAY_URL: gateway.url,
    GATEWAY_TOKEN: 'token',
  }).send(MESSAGE);

  expect(gateway.requests).toEqual([
    {
      authorization: 'Bearer token',
      body: {
        channel: 'phone',
        destination: '+201001234567',
        code: '123456',
        text: 'Code 123456',
      },
    },
  ]);
});

it('rejects when the gateway returns an error', async () => {
  const gateway = await startGateway(500);

  const delivery = createCodeSender({
    SMS_GATEWAY_URL: gateway.url,
    GATEWAY_TOKEN: 'token',
  }).send(MESSAGE);

  await expect(delivery).rejects.toThrow('status 500');
});

it('sends an email code through SMTP', async () => {
  const smtpServer = await startSmtpServer();
  const sender = createCodeSender({
    SMTP_URL: smtpServer.url,
    MAIL_FROM: 'codes@example.com',
  });

  await sender.send({
    ...MESSAGE,
    channel: 'email',
    destination: 'mona@example.com',
  });

  expect(smtpServer.mails).toEqual([
    {
      recipient: 'mona@example.com',
      source: expect.stringContaining('Code 123456'),
    },
  ]);
});

it('offers only the configured channels', () => {
  const sender = createCodeSender({
    WHATSAPP_GATEWAY_URL: 'https://gateway.example.com',
    GATEWAY_TOKEN: 'token',
  });

  expect(sender.channels).toEqual(['whatsapp']);
});

it('requires at least one channel', () => {
  expect(() => createCodeSender({})).toThrow('at least one is required');
});
