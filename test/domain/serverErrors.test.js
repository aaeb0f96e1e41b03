// The app's callables over the real Functions SDK, against a local server with scripted replies.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { createApi } from '../../src/services/api';
import { describeError } from '../../src/utils/errorMessages';

const ONLINE_NETWORK = { getState: () => ({ isOnline: true }) };

const handleRequest = jest.fn();
const server = createServer(handleRequest);
const app = initializeApp({ projectId: 'demo-errors' });
let api;

const dropConnection = (request) => request.socket.destroy();
const createReply = (status, body) => (_, response) =>
  response.writeHead(status, { Connection: 'close' }).end(JSON.stringify(body));

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const functions = getFunctions(app);
  connectFunctionsEmulator(functions, '127.0.0.1', server.address().port);
  api = createApi(functions, ONLINE_NETWORK);
});
afterEach(() => handleRequest.mockReset());
afterAll(() => {
  server.close();
  return deleteApp(app);
});

test('a call whose reply is lost is repeated', async () => {
  handleRequest
    .mockImplementationOnce(dropConnection)
    .mockImplementationOnce(createReply(200, { result: { teamName: 'Juniors' } }));
  expect(await api.joinTeam()).toEqual({ teamName: 'Juniors' });
});

test('a call that never gets a reply is not reported as failed', async () => {
  handleRequest.mockImplementation(dropConnection);
  expect(await api.joinTeam().catch(describeError)).toMatch('may have gone through');
});

test.each([
  [500, { error: { status: 'INTERNAL', message: 'INTERNAL' } }, 'on Matside’s side'],
  [502, null, 'on Matside’s side'],
  [503, null, 'server can’t do this right now'],
  [429, null, 'too busy'],
  [429, { error: { details: { reason: 'too-many-teams' } } }, 'up to 20 teams'],
])('HTTP status %i with the body %j says "%s"', async (status, body, expectedText) => {
  handleRequest.mockImplementation(createReply(status, body));
  expect(await api.createTeam().catch(describeError)).toMatch(expectedText);
});
