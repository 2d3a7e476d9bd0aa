import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { phoneAudio } from './audio';

// expo-audio throws on import under Jest.
jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

let player;

beforeEach(() => {
  let listener = null;
  player = {
    currentStatus: { isLoaded: true, timeControlStatus: 'paused' },
    addListener: (_name, added) => ((listener = added), { remove: () => (listener = null) }),
    play: jest.fn(() => (player.currentStatus.timeControlStatus = 'playing')),
    pause: jest.fn(() => (player.currentStatus.timeControlStatus = 'paused')),
    seekTo: jest.fn(async () => undefined),
    setPlaybackRate: jest.fn(),
    setActiveForLockScreen: jest.fn(),
    clearLockScreenControls: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
    sendEvent: (status) => listener?.(status),
    changeStatus: (status) => player.sendEvent(Object.assign(player.currentStatus, status)),
  };
  jest.mocked(createAudioPlayer).mockReturnValue(player);
});

describe('a session', () => {
  async function openPlayingSession() {
    const listener = { onPlayingChange: jest.fn(), onTick: jest.fn() };
    const session = await phoneAudio.openSession('Tides', listener);
    session.play();
    return { session, listener };
  }

  it('plays in the background and with the silent switch on', async () => {
    await openPlayingSession();
    const expected = { playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'doNotMix' };
    expect(setAudioModeAsync).toHaveBeenCalledWith(expected);
  });

  it('reports the pause and resumption round a call', async () => {
    const { listener } = await openPlayingSession();
    player.changeStatus({ timeControlStatus: 'paused' });
    player.changeStatus({ timeControlStatus: 'playing' });
    expect(listener.onPlayingChange.mock.calls).toEqual([[false], [true]]);
  });

  it('ignores an event that predates its own play', async () => {
    const { listener } = await openPlayingSession();
    player.sendEvent({ isLoaded: true, timeControlStatus: 'paused' });
    expect(listener.onPlayingChange).not.toHaveBeenCalled();
  });

  it('does not take buffering for a pause', async () => {
    const { listener } = await openPlayingSession();
    player.changeStatus({ isLoaded: false, timeControlStatus: 'paused' });
    expect(listener.onPlayingChange).not.toHaveBeenCalled();
  });

  it('removes the lock-screen controls when it closes', async () => {
    (await openPlayingSession()).session.close();
    expect(player.clearLockScreenControls).toHaveBeenCalled();
  });
});

describe('a clip', () => {
  function playClip() {
    const listener = { onProgress: jest.fn(), onDone: jest.fn(), onError: jest.fn() };
    return { listener, stopClip: phoneAudio.playClip({ uri: 'file:///a.wav', startSeconds: 2, rate: 1 }, listener) };
  }

  it('seeks and plays once it has loaded', async () => {
    playClip();
    player.sendEvent({ isLoaded: true });
    await new Promise(setImmediate);
    expect([player.seekTo.mock.calls, player.play.mock.calls.length]).toEqual([[[2, 0, 0]], 1]);
  });

  it('does not play when it is stopped while seeking', async () => {
    const { stopClip } = playClip();
    player.sendEvent({ isLoaded: true });
    stopClip();
    await new Promise(setImmediate);
    expect(player.play).not.toHaveBeenCalled();
  });

  it('releases its player at the end', () => {
    const { listener } = playClip();
    player.sendEvent({ didJustFinish: true });
    expect([listener.onDone.mock.calls.length, player.release.mock.calls.length]).toEqual([1, 1]);
  });

  it('reports a file that cannot be played', () => {
    const { listener } = playClip();
    player.sendEvent({ error: 'bad header' });
    expect(listener.onError).toHaveBeenCalledWith(new Error('cannot play uri file:///a.wav: bad header'));
  });
});
