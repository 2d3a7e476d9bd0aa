import { measureLoudness } from '../../test/voices/flite';
import { addArticle, expect, getButton } from '../support/app';
import {
  corruptNextPart,
  disconnectNetwork,
  downloadVoice,
  getVoiceCard,
  openVoicesAsSubscriber,
  test,
} from './support';

const PARAGRAPH =
  'In 1854, Dr. Marsh built a café beside the lighthouse for £300. The keeper climbed 112 steps each evening, ' +
  'trimmed the wick and wound the clockwork. “It’s a well-known light,” he said, and the ships agreed.';

test('a downloaded voice synthesises a paragraph with the network off', async ({ page, voiceApiUrl }) => {
  await openVoicesAsSubscriber(page, voiceApiUrl);
  await downloadVoice(page, 'Clara');
  await disconnectNetwork(page);

  const { audio, words, durationSeconds } = await page.evaluate(
    (text) => pagelark.voices.synthesizeText('slt', text),
    PARAGRAPH,
  );

  expect(words.map(({ offset }) => offset)).toEqual([...PARAGRAPH.matchAll(/\S+/g)].map(({ index }) => index));
  const wav = Buffer.from(audio, 'base64');
  for (const [index, { startSeconds }] of words.entries()) {
    const endSeconds = words[index + 1]?.startSeconds ?? durationSeconds;
    expect(endSeconds).toBeGreaterThan(startSeconds);
    expect(measureLoudness(wav, startSeconds, endSeconds)).toBeGreaterThan(0.01);
  }
});

test('a downloaded voice reads a document to its end offline, moving the word mark', async ({ page, voiceApiUrl }) => {
  await openVoicesAsSubscriber(page, voiceApiUrl);
  await downloadVoice(page, 'Miles');
  await getButton(page, 'Listen with Miles').click();
  const documentId = await addArticle(page, 'Tides', [
    'The tide comes in and the boats begin to rise.',
    'Then it goes out again.',
  ]);
  await disconnectNetwork(page);

  await page.evaluate((id) => {
    globalThis.markedIndices = new Set();
    setInterval(() => markedIndices.add(pagelark.listening.getMark()?.wordIndex), 10);
    pagelark.speech.speak = () => {
      throw new Error('the device voice was asked to speak');
    };
    pagelark.app.setSetting('speechRate', 1.5);
    pagelark.listening.startListening(id);
  }, documentId);

  await expect
    .poll(() => page.evaluate(() => pagelark.listening.getState()))
    .toMatchObject({ status: 'finished', voiceId: 'downloaded:rms' });
  // Without word timings, the mark would rest only on the first word of each paragraph.
  expect(await page.evaluate(() => [...markedIndices].filter((index) => index > 0 && index < 10))).not.toEqual([]);
});

test('a corrupted download is refused, and a retry replaces it', async ({ page, voiceApiUrl }) => {
  await openVoicesAsSubscriber(page, voiceApiUrl);
  await corruptNextPart(page, '**/voices/slt/file');

  await getButton(page, 'Download Clara').click();

  await expect(getVoiceCard(page, 'Clara').getByRole('alert')).toContainText('The download was damaged');
  await getButton(page, 'Retry Clara').click();
  await expect(getVoiceCard(page, 'Clara')).toContainText('Downloaded');
});
