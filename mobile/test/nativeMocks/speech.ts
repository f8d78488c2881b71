import { installNativeModule } from './installNativeModule';

/** `AVSpeechSynthesizer` queues an utterance behind the one in progress. */
class SpeechMock {
  queue = [];
  failureMessage = null;

  getConstants() {
    return {};
  }

  async speakWithOptions(text, options) {
    if (this.failureMessage) {
      throw new Error(this.failureMessage);
    }
    this.queue.push({ text, language: 'de-DE', ducking: false, ...options });
    return `utterance-${this.queue.length}`;
  }

  async stop() {
    this.queue = [];
  }
}

export const speechMock = installNativeModule('RNSpeech', SpeechMock);
