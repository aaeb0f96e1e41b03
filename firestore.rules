rules_version = '2';

// A request that no rule allows is denied. Cloud Functions bypass these rules.
// Enum values and limits repeat functions/domain/constants.js; test/rules asserts that both agree.
service cloud.firestore {
  match /databases/{database}/documents {

    // Callers

    function getPath(collection, id) {
      return /databases/$(database)/documents/$(collection)/$(id);
    }

    function isCaller(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    // An ID token outlives its account by up to an hour, so every write needs the user document.
    function hasRole(roleField) {
      let user = get(getPath('users', request.auth.uid)).data;
      return user[roleField] == true && !isDeleting(user);
    }

    function isDeleting(user) {
      return user.get('isDeleting', false);
    }

    function isAthlete(athleteId) {
      return isCaller(athleteId) && hasRole('isAthlete');
    }

    function isCoachOf(athleteId) {
      return request.auth != null
        && get(getPath('athleteProfiles', athleteId)).data.coachId == request.auth.uid;
    }

    // Values

    function hasExactFields(data, fields) {
      return data.keys().toSet() == fields.toSet();
    }

    function isIntegerBetween(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    // size() counts UTF-16 code units. The regular expression matches whole code points.
    function isText(value, maxCodePoints) {
      return value is string && value.replace('(?s).', '_').size() <= maxCodePoints;
    }

    function isRequiredText(value, maxCodePoints) {
      return isText(value, maxCodePoints) && !value.matches('\\s*');
    }

    function isUtcOffset(value) {
      return isIntegerBetween(value, -720, 840);
    }

    // Record ids become part of tombstone and journey event ids, which have a size limit.
    function isRecordId(value) {
      return value.matches('[A-Za-z0-9_-]{1,160}');
    }

    function parseDate(date) {
      return timestamp.date(int(date[0:4]), int(date[5:7]), int(date[8:10]));
    }

    function isDate(value) {
      return value is string
        && value.matches('[0-9]{4}-(0[1-9]|1[0-2])-[0-9]{2}')
        && parseDate(value).day() == int(value[8:10]);
    }

    // A date starts first at UTC+14.
    function isPastDate(value) {
      return isDate(value) && parseDate(value) <= request.time + duration.value(14, 'h');
    }

    // Allows 10 minutes of clock skew.
    function isPastInstant(value) {
      return value is timestamp && value <= request.time + duration.value(10, 'm');
    }

    // An athlete's records

    function getTombstonePath(collection, recordId) {
      return getPath('deletions', request.auth.uid + '_' + collection + '_' + recordId);
    }

    function canReadRecord() {
      return isCaller(resource.data.athleteId) || isCoachOf(resource.data.athleteId);
    }

    function canSaveRecord() {
      return isAthlete(request.resource.data.athleteId)
        && (resource == null || isCaller(resource.data.athleteId))
        && request.resource.data.updatedAt == request.time;
    }

    // A stale offline edit must fail instead of recreating a record that another phone deleted.
    function isWritableId(collection, recordId) {
      return resource != null
        || (isRecordId(recordId) && !exists(getTombstonePath(collection, recordId)));
    }

    // The record may be absent: it never reached the server, or the batch is a replay.
    function canDeleteRecord(collection, recordId) {
      return request.auth != null
        && (resource == null || isCaller(resource.data.athleteId))
        && getAfter(getTombstonePath(collection, recordId)).data.updatedAt == request.time;
    }

    // Check-in ids are predictable, so no result may depend on whether another athlete's exists.
    function isOwnCheckInId(checkInId) {
      return checkInId.replace('_[0-9]{4}-[0-9]{2}-[0-9]{2}$', '') == request.auth.uid;
    }

    function listGymFocuses() {
      return ['hypertrophy', 'explosivity', 'maxStrength', 'cardio', 'mobility'];
    }

    match /sessions/{sessionId} {
      function hasValidChoices(session) {
        return session.kind in ['training', 'gym', 'cardio']
          && (session.kind == 'training'
            ? session.judoType in ['randori', 'uchikomi', 'newaza', 'technique', 'other']
            : session.judoType == null)
          && session.gymFocus is list
          && session.gymFocus.hasOnly(listGymFocuses())
          && session.gymFocus.size() == session.gymFocus.toSet().size()
          && (session.kind == 'gym') == (session.gymFocus.size() > 0)
          && (session.kind == 'cardio'
            ? session.cardioMode in ['run', 'bike', 'row', 'swim', 'other']
            : session.cardioMode == null);
      }

      function hasValidDistance(session) {
        return session.distanceKm == null
          || (session.kind == 'cardio'
            && session.distanceKm is number
            && session.distanceKm > 0
            && session.distanceKm <= 1000);
      }

      function hasValidStart(session) {
        return isPastInstant(session.startedAt)
          && isUtcOffset(session.utcOffsetMin)
          && isDate(session.localDate)
          && parseDate(session.localDate)
            == (session.startedAt + duration.value(session.utcOffsetMin, 'm')).date();
      }

      function isValidSession(session) {
        return hasExactFields(session, [
            'athleteId', 'kind', 'judoType', 'gymFocus', 'cardioMode', 'distanceKm', 'startedAt',
            'localDate', 'utcOffsetMin', 'durationMin', 'rpe', 'load', 'notes', 'updatedAt'
          ])
          && hasValidChoices(session)
          && hasValidDistance(session)
          && hasValidStart(session)
          && isIntegerBetween(session.durationMin, 1, 600)
          && isIntegerBetween(session.rpe, 1, 10)
          && session.load == session.durationMin * session.rpe
          && isText(session.notes, 2000);
      }

      // An open listener on a deleted session reports it as missing instead of as denied.
      allow get: if request.auth != null && resource == null;
      allow read: if canReadRecord();
      allow create, update: if canSaveRecord()
        && isValidSession(request.resource.data)
        && isWritableId('sessions', sessionId);
      allow delete: if canDeleteRecord('sessions', sessionId);
    }

    match /injuries/{injuryId} {
      function hasValidSite(injury) {
        return injury.bodyPart in ['head', 'neck', 'back', 'other']
          ? injury.side == null
          : injury.side in [null, 'left', 'right'] && injury.bodyPart in [
              'ear', 'shoulder', 'elbow', 'wrist', 'hand', 'ribs', 'hip', 'thigh', 'knee',
              'lowerLeg', 'ankle', 'foot'
            ];
      }

      function isValidInjury(injury) {
        return hasExactFields(injury, [
            'athleteId', 'bodyPart', 'side', 'severity', 'status', 'onsetDate', 'expectedReturn',
            'healedDate', 'notes', 'updatedAt'
          ])
          && hasValidSite(injury)
          && injury.severity in ['minor', 'moderate', 'severe']
          && injury.status in ['active', 'recovering', 'healed']
          && isPastDate(injury.onsetDate)
          && (injury.expectedReturn == null
            || (isDate(injury.expectedReturn) && injury.expectedReturn >= injury.onsetDate))
          && (injury.status == 'healed'
            ? isPastDate(injury.healedDate) && injury.healedDate >= injury.onsetDate
            : injury.healedDate == null)
          && isText(injury.notes, 2000);
      }

      allow read: if canReadRecord();
      allow create, update: if canSaveRecord()
        && isValidInjury(request.resource.data)
        && isWritableId('injuries', injuryId);
      allow delete: if canDeleteRecord('injuries', injuryId);
    }

    match /competitions/{competitionId} {
      function isValidCompetition(competition) {
        return hasExactFields(competition, [
            'athleteId', 'name', 'date', 'level', 'weightClass', 'wins', 'losses', 'placing',
            'notes', 'updatedAt'
          ])
          && isRequiredText(competition.name, 100)
          && isPastDate(competition.date)
          && competition.level in ['club', 'regional', 'national', 'international']
          && isText(competition.weightClass, 20)
          && isIntegerBetween(competition.wins, 0, 30)
          && isIntegerBetween(competition.losses, 0, 30)
          && competition.placing in ['1', '2', '3', '5', '7', 'dnp']
          && isText(competition.notes, 2000);
      }

      allow read: if canReadRecord();
      allow create, update: if canSaveRecord()
        && isValidCompetition(request.resource.data)
        && isWritableId('competitions', competitionId);
      allow delete: if canDeleteRecord('competitions', competitionId);
    }

    match /checkIns/{checkInId} {
      function isValidCheckIn(checkIn) {
        return hasExactFields(checkIn, [
            'athleteId', 'date', 'sleep', 'energy', 'soreness', 'mood', 'stress', 'updatedAt'
          ])
          && isPastDate(checkIn.date)
          && checkInId == checkIn.athleteId + '_' + checkIn.date
          && isIntegerBetween(checkIn.sleep, 1, 5)
          && isIntegerBetween(checkIn.energy, 1, 5)
          && isIntegerBetween(checkIn.soreness, 1, 5)
          && isIntegerBetween(checkIn.mood, 1, 5)
          && isIntegerBetween(checkIn.stress, 1, 5);
      }

      allow read: if canReadRecord();
      allow create, update: if canSaveRecord() && isValidCheckIn(request.resource.data);
      allow delete: if canDeleteRecord('checkIns', checkInId);
    }

    match /deletions/{tombstoneId} {
      function isValidTombstone(tombstone) {
        return hasExactFields(tombstone, ['athleteId', 'collection', 'recordId', 'updatedAt'])
          && tombstone.collection in ['sessions', 'injuries', 'competitions', 'checkIns']
          && isRecordId(tombstone.recordId)
          && (tombstone.collection != 'checkIns' || isOwnCheckInId(tombstone.recordId))
          && tombstoneId == [tombstone.athleteId, tombstone.collection, tombstone.recordId].join('_')
          && !existsAfter(getPath(tombstone.collection, tombstone.recordId));
      }

      allow read: if isCaller(resource.data.athleteId);
      allow create, update: if canSaveRecord() && isValidTombstone(request.resource.data);
    }

    // A coach's records

    match /coachNotes/{noteId} {
      function isCurrentAuthor(note) {
        return isCaller(note.coachId) && isCoachOf(note.athleteId);
      }

      function canSaveNote(note) {
        return isCurrentAuthor(note)
          && hasRole('isCoach')
          && hasExactFields(note, [
            'sessionId', 'athleteId', 'coachId', 'coachName', 'body', 'createdAt', 'updatedAt'
          ])
          && isRecordId(noteId)
          && isRecordId(note.sessionId)
          && get(getPath('sessions', note.sessionId)).data.athleteId == note.athleteId
          && isRequiredText(note.coachName, 60)
          && isRequiredText(note.body, 1000)
          && isPastInstant(note.createdAt)
          && note.updatedAt == request.time;
      }

      allow read: if isCaller(resource.data.athleteId) || isCurrentAuthor(resource.data);
      allow create: if canSaveNote(request.resource.data);
      // The outbox replays a write whose acknowledgement was lost.
      allow update: if canSaveNote(request.resource.data)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['body', 'updatedAt']);
    }

    // Accounts

    match /users/{uid} {
      function hasValidSettings(user) {
        return isRequiredText(user.displayName, 60)
          && user.theme in ['navy', 'dark', 'light', 'forest', 'classic']
          && (user.timeZone == null || isText(user.timeZone, 64))
          && isUtcOffset(user.utcOffsetMin)
          && user.focusTargets is map
          && user.focusTargets.keys().hasOnly(listGymFocuses())
          && user.focusTargets.values().hasOnly([1, 2, 3, 4, 5, 6, 7])
          && user.updatedAt == request.time;
      }

      allow get: if isCaller(uid);
      allow update: if isCaller(uid)
        && !isDeleting(resource.data)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly([
          'displayName', 'theme', 'timeZone', 'utcOffsetMin', 'focusTargets', 'updatedAt'
        ])
        && hasValidSettings(request.resource.data);
    }

    // Written only by Cloud Functions

    match /athleteProfiles/{athleteId} {
      allow get: if isCaller(athleteId);
      allow read: if isCaller(resource.data.coachId);
    }

    match /teams/{teamId} {
      allow read: if isCaller(resource.data.coachId);
    }

    match /insights/{insightId} {
      allow read: if isCaller(resource.data.athleteId);
    }

    match /journeyEvents/{eventId} {
      allow read: if isCaller(resource.data.athleteId);
    }
  }
}
