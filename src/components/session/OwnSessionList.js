import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useRecords } from '../../state/useRecords';
import SessionList from './SessionList';

/** A SessionList of the signed-in athlete's sessions. */
function OwnSessionList(listProps) {
  const navigation = useNavigation();
  const openSession = useCallback(
    (sessionId) => navigation.navigate('SessionDetail', { sessionId }),
    [navigation],
  );
  return <SessionList coachNotes={useRecords('coachNotes')} onOpen={openSession} {...listProps} />;
}

export default OwnSessionList;
