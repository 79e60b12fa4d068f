import express from 'express';
import supertest from 'supertest';
import { expect, it } from 'vitest';
import { createHttpServer } from '../../src/http/createHttpServer.js';

function createEchoApp() {
  return express().get('/', (request, response) =>
    response.json(request.query),
  );
}

it("keeps Express's request and response methods", async () => {
  const server = createHttpServer({}, createEchoApp());

  const response = await supertest(server).get('/?name=value');

  expect(response.body).toEqual({ name: 'value' });
});

it('creates a request with the prototype that Express would assign', async () => {
  const app = createEchoApp();
  let prototype;
  const server = createHttpServer({}, app).prependListener(
    'request',
    request => {
      prototype = Object.getPrototypeOf(request);
    },
  );

  await supertest(server).get('/');

  expect(prototype === app.request).toBe(true);
});
