import type { CodeSender } from '../src/accounts/auth/codeSender.js';

export const printingCodeSender: CodeSender = {
  channels: ['phone', 'whatsapp', 'email'],
  async send({ destination, code }) {
    console.log(`>>> SIGN-IN CODE for ${destination}: ${code}`);
  },
};
