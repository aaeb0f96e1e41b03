import { useEffect, useRef, useState } from 'react';
import { playSelectionHaptic } from '../../services/haptics';
import { useServices } from '../../state/ServicesContext';

/** Replaces `previousTranscript` within `text`. A transcript that the user has edited is left alone. */
function mergeTranscript(text, previousTranscript, transcript) {
  if (previousTranscript === '')
    return /\S$/.test(text) ? `${text} ${transcript}` : text + transcript;
  const index = text.lastIndexOf(previousTranscript);
  if (index === -1) return text;
  return text.slice(0, index) + transcript + text.slice(index + previousTranscript.length);
}

/**
 * Appends dictated words to `text` as they arrive. `status` is 'idle', 'starting' or, once the
 * microphone is open, 'listening'. `failure` is a code of services/speech.js.
 */
export function useDictation(text, onChangeText, vocabulary) {
  const { speech } = useServices();
  const [status, setStatus] = useState('idle');
  const [failure, setFailure] = useState(null);
  const dictationRef = useRef(null);
  const textRef = useRef(text);

  useEffect(() => {
    textRef.current = text;
  }, [text]);
  useEffect(() => () => dictationRef.current?.stop(), []);

  function startListening() {
    let insertedTranscript = '';

    function insertTranscript(transcript) {
      if (!transcript) return;
      textRef.current = mergeTranscript(textRef.current, insertedTranscript, transcript);
      insertedTranscript = transcript;
      onChangeText(textRef.current);
    }

    setFailure(null);
    setStatus('starting');
    const dictation = speech.startDictation({
      vocabulary,
      onStart() {
        playSelectionHaptic();
        setStatus('listening');
      },
      onText: insertTranscript,
      onEnd(result) {
        insertTranscript(result.transcript);
        // The next hold can begin before this one has delivered its final text.
        if (dictationRef.current !== dictation) return;
        setStatus('idle');
        setFailure(result.failure);
      },
    });
    dictationRef.current = dictation;
  }

  function stopListening() {
    dictationRef.current?.stop();
    setStatus('idle');
  }

  return { status, failure, startListening, stopListening };
}
