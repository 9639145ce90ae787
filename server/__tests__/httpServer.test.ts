import express from 'express';
import supertest from 'supertest';
import { createHttpServer } from '../src/httpServer';

function createEchoApp() {
  return express().post('/', express.json(), (request, response) => {
    response.json({ ...request.query, ...request.body });
  });
}

test("keeps Express's request and response methods", async () => {
  const server = createHttpServer(createEchoApp());

  await supertest(server).post('/?a=1').send({ b: 2 }).expect(200, { a: '1', b: 2 });
});

test('creates requests and responses with the prototypes that Express assigns', async () => {
  const app = createEchoApp();
  let prototypes;
  const server = createHttpServer(app).prependListener('request', (...messages) => {
    prototypes = messages.map(Object.getPrototypeOf);
  });

  await supertest(server).post('/');

  expect(prototypes[0]).toBe(app.request);
  expect(prototypes[1]).toBe(app.response);
});
