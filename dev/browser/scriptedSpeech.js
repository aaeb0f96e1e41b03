const DEFAULT_SCRIPT = {
  transcript: 'Good footwork today, but my timing was late in the last round',
  failure: null,
};
const WORD_INTERVAL_MS = 150;

/**
 * Stand-in for the speech service, since a browser's own engine uploads the audio.
 * `getScript()` is called on each hold and returns overrides of DEFAULT_SCRIPT, or null.
 */
export function createScriptedSpeech(getScript) {
  function startDictation({ onStart, onText, onEnd }) {
    const script = { ...DEFAULT_SCRIPT, ...getScript() };
    const remainingWords = script.transcript.split(' ');
    const interval = setInterval(script.failure ? stopDictation : emitNextWord, WORD_INTERVAL_MS);
    let transcript = '';
    let isStopped = false;

    function emitNextWord() {
      if (remainingWords.length === 0) return;
      transcript = `${transcript} ${remainingWords.shift()}`.trim();
      onText(transcript);
    }

    function stopDictation() {
      if (isStopped) return;
      isStopped = true;
      clearInterval(interval);
      const failure = script.failure ?? (transcript === '' ? 'no-speech' : null);
      setTimeout(() => onEnd({ transcript, failure }), 0);
    }

    if (!script.failure) onStart();
    return { stop: stopDictation };
  }

  return { startDictation, downloadLanguageModel: () => Promise.resolve() };
}
