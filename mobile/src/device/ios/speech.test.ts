import { speechMock } from '../../../test/nativeMocks/speech';
import { speech } from './speech';

it('speaks English and ducks other audio on a German phone', async () => {
  await speech.speak('Turn left');

  expect(speechMock.queue).toEqual([{ text: 'Turn left', language: 'en-GB', ducking: true }]);
});

it('keeps only the later of two concurrent utterances', async () => {
  await Promise.all([speech.speak('Turn left'), speech.speak('You are off route')]);

  expect(speechMock.queue.map(({ text }) => text)).toEqual(['You are off route']);
});

it('stops an utterance that was requested just before', async () => {
  await Promise.all([speech.speak('Turn left'), speech.stop()]);

  expect(speechMock.queue).toEqual([]);
});

it('rejects when the synthesizer fails', async () => {
  speechMock.failureMessage = 'speech_error';

  await expect(speech.speak('Turn left')).rejects.toThrow('speech_error');
});
