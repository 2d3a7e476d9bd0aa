import { installTestServices } from '../../test/testServices';
import { ENGINE_PAYLOAD_BYTES } from '../domain/engineMessages';
import { HOST_READY_MESSAGE } from '../services/engineHost';
import { EngineStoppedError, connectEngine, useMountedEngines } from './engineConnections';

let requests;

/** Connects to a view that answers the start-up requests and `fail`, and nothing else. */
function connectTestEngine() {
  const connecting = connectEngine(0);
  const [{ viewRef, onMessage }] = useMountedEngines.getState().engines;
  viewRef.current = {
    postMessage(message) {
      const { id, method, parameters } = JSON.parse(message);
      requests.push({ method, parameters });
      if (method.endsWith('Source')) onMessage(JSON.stringify({ id, result: null }));
      if (method === 'fail') onMessage(JSON.stringify({ id, error: 'fail: RangeError' }));
    },
  };
  onMessage(HOST_READY_MESSAGE);
  return connecting;
}

beforeEach(async () => {
  requests = [];
  const { files } = await installTestServices();
  files.readAsset = async () => 'x'.repeat(ENGINE_PAYLOAD_BYTES + 3);
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

it('sends the engine in bounded parts, then runs it', async () => {
  (await connectTestEngine()).close();

  expect(requests.map(({ method, parameters }) => [method, parameters?.length])).toEqual([
    ['appendSource', ENGINE_PAYLOAD_BYTES],
    ['appendSource', 3],
    ['runSource', undefined],
  ]);
});

it("rejects a request with the engine's error", async () => {
  const connection = await connectTestEngine();

  await expect(connection.request('fail', null)).rejects.toThrow('fail: RangeError');
  connection.close();
});

it('unmounts an engine that does not answer within a minute', async () => {
  const reply = (await connectTestEngine()).request('hang', null);

  jest.advanceTimersByTime(60_000);

  await expect(reply).rejects.toBeInstanceOf(EngineStoppedError);
  expect(useMountedEngines.getState().engines).toEqual([]);
});
