import { createTransport } from 'nodemailer';
import { ConfigError, type Config } from '../../config.js';
import type { Channel } from './auth.schemas.js';

// Shorter than the app's request timeout, so that the user sees the delivery failure.
const DELIVERY_TIMEOUT_MS = 10_000;

export interface CodeMessage {
  channel: Channel;
  destination: string;
  code: string;
  subject: string;
  text: string;
}

export interface CodeSender {
  channels: Channel[];
  /** Rejects when the message was not accepted for delivery. */
  send(message: CodeMessage): Promise<void>;
}

type Transport = CodeSender['send'];

/** Has a `responseCode`, like the errors of the SMTP transport. */
class GatewayError extends Error {
  constructor(
    channel: Channel,
    readonly responseCode: number,
  ) {
    super(`the ${channel} gateway returned status ${responseCode}`);
  }
}

function createGatewayTransport(
  url: string,
  token: string | undefined,
): Transport {
  if (!token) {
    throw new ConfigError(
      'GATEWAY_TOKEN: is required with SMS_GATEWAY_URL or WHATSAPP_GATEWAY_URL',
    );
  }
  return async ({ channel, destination, code, text }) => {
    const response = await fetch(url, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${token}`,
        'Content-Type': 'application/json',
      },
      body: JSON.stringify({ channel, destination, code, text }),
      redirect: 'error',
      signal: AbortSignal.timeout(DELIVERY_TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (!response.ok) {
      throw new GatewayError(channel, response.status);
    }
  };
}

function createEmailTransport(
  url: string,
  from: string | undefined,
): Transport {
  if (!from) {
    throw new ConfigError('MAIL_FROM: is required with SMTP_URL');
  }
  const mailer = createTransport({
    url,
    connectionTimeout: DELIVERY_TIMEOUT_MS,
    greetingTimeout: DELIVERY_TIMEOUT_MS,
    socketTimeout: DELIVERY_TIMEOUT_MS,
  });
  return async ({ destination, subject, text }) => {
    await mailer.sendMail({ from, to: destination, subject, text });
  };
}

/** Sends email through SMTP, and phone and WhatsApp codes through the operator's gateways. */
export function createCodeSender(config: Config): CodeSender {
  const transports = new Map<Channel, Transport>();
  if (config.SMS_GATEWAY_URL) {
    transports.set(
      'phone',
      createGatewayTransport(config.SMS_GATEWAY_URL, config.GATEWAY_TOKEN),
    );
  }
  if (config.WHATSAPP_GATEWAY_URL) {
    transports.set(
      'whatsapp',
      createGatewayTransport(config.WHATSAPP_GATEWAY_URL, config.GATEWAY_TOKEN),
    );
  }
  if (config.SMTP_URL) {
    transports.set(
      'email',
      createEmailTransport(config.SMTP_URL, config.MAIL_FROM),
    );
  }
  if (transports.size === 0) {
    throw new ConfigError(
      'SMTP_URL, SMS_GATEWAY_URL, WHATSAPP_GATEWAY_URL: at least one is required',
    );
  }

  return {
    channels: [...transports.keys()],
    async send(message) {
      const transport = transports.get(message.channel);
      if (!transport) {
        throw new Error(`channel ${message.channel} is not configured`);
      }
      await transport(message);
    },
  };
}
