rules_version = '2';

// A request that no rule allows is denied. Cloud Functions bypass these rules.
// Fields and limits repeat functions/domain/records/; test/rules asserts that both agree.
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

    // An update keeps every stored field, and cannot change one that these rules do not list.
    function changesOnly(fields) {
      let changes = request.resource.data.diff(resource == null ? {} : resource.data);
      return changes.removedKeys().size() == 0
        && changes.affectedKeys().hasOnly(fields.concat(['updatedAt', 'writeIds']))
        && request.resource.data.updatedAt == request.time
        && areWriteIds(request.resource.data.get('writeIds', []));
    }

    // Read an optional field with get(field, default): documents of an earlier release lack it.
    function hasFields(requiredFields, optionalFields) {
      return request.resource.data.keys().hasAll(requiredFields)
        && changesOnly(requiredFields.concat(optionalFields));
    }

    function isUnchanged(field) {
      return resource != null
        && request.resource.data.get(field, null) == resource.data.get(field, null);
    }

    // The ids of a document's latest uploads, by which a phone recognizes one that it has sent.
    function areWriteIds(value) {
      return value is list && value.size() <= 20 && value.join('').matches('[A-Za-z0-9]{0,400}');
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

    // One line with a visible character. Release 1.0.0 stored any text, so check only a changed name.
    function isSingleLine(value, maxCodePoints) {
      return isText(value, maxCodePoints)
        && value.matches('[^\\p{Cc}\\x{2028}-\\x{202E}\\x{2066}-\\x{2069}]*')
        && !value.matches('[\\p{Z}\\p{Cf}\\p{M}\\x{115F}\\x{1160}\\x{2800}\\x{3164}\\x{FFA0}]*');
    }

    function isUtcOffset(value) {
      return isIntegerBetween(value, -720, 840);
    }

    // Record ids become part of tombstone and journey event ids, which have a size limit.
    function isRecordId(value) {
      return value.matches('[A-Za-z0-9_-][A-Za-z0-9_.-]{0,159}');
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

    function getTombstonePath(athleteId, collection, recordId) {
      return getPath('deletions', athleteId + '_' + collection + '_' + recordId);
    }

    function canReadRecord() {
      return isCaller(resource.data.athleteId) || isCoachOf(resource.data.athleteId);
    }

    // An upload reads its document first. Ids are random, so absence reveals nothing about anyone.
    function isMissing() {
      return request.auth != null && resource == null;
    }

    function canSaveRecord() {
      return isAthlete(request.resource.data.athleteId)
        && (resource == null || isCaller(resource.data.athleteId));
    }

    // A stale offline edit must fail instead of recreating a record that another phone deleted.
    function isWritableId(collection, recordId) {
      let tombstonePath = getTombstonePath(request.resource.data.athleteId, collection, recordId);
      return resource != null || (isRecordId(recordId) && !exists(tombstonePath));
    }

    function writesTombstone(athleteId, collection, recordId) {
      return getAfter(getTombstonePath(athleteId, collection, recordId)).data.updatedAt
        == request.time;
    }

    // The record may be absent: it never reached the server, or another phone deleted it.
    function canDeleteRecord(collection, recordId) {
      return request.auth != null
        && (resource == null || isCaller(resource.data.athleteId))
        && writesTombstone(request.auth.uid, collection, recordId);
    }

    // Check-in ids are predictable, so no result may depend on whether another athlete's exists.
    function isOwnCheckInId(checkInId) {
      return checkInId.replace('_[0-9]{4}-[0-9]{2}-[0-9]{2}$', '') == request.auth.uid;
    }

    function listGymFocuses() {
      return ['hypertrophy', 'explosivity', 'maxStrength', 'cardio', 'mobility'];
    }

    function listSports() {
      return [
        'judo', 'bjj', 'wrestling', 'sambo', 'mma', 'boxing', 'kickboxing', 'karate', 'taekwondo',
        'other'
      ];
    }

    function isDistinctList(value, options) {
      return value is list && value.hasOnly(options) && value.size() == value.toSet().size();
    }

    match /sessions/{sessionId} {
      function listTrainingTypes(sport) {
        return sport in ['boxing', 'kickboxing', 'karate', 'taekwondo']
          ? ['randori', 'uchikomi', 'technique', 'other']
          : ['randori', 'uchikomi', 'newaza', 'technique', 'other'];
      }

      function hasValidTrainingFields(session) {
        let sport = session.get('sport', 'judo');
        let types = [session.judoType].concat(session.get('extraTypes', []));
        return sport in listSports()
          && isDistinctList(types, listTrainingTypes(sport))
          && (session.get('rounds', null) == null || isIntegerBetween(session.rounds, 1, 50));
      }

      function hasNoTrainingFields(session) {
        return session.get('sport', null) == null
          && session.judoType == null
          && session.get('extraTypes', []) == []
          && session.get('rounds', null) == null;
      }

      function hasValidChoices(session) {
        return session.kind in ['training', 'gym', 'cardio']
          && (session.kind == 'training'
            ? hasValidTrainingFields(session)
            : hasNoTrainingFields(session))
          && isDistinctList(session.gymFocus, listGymFocuses())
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

      // The seconds round to the minutes. Any time under 90 seconds counts as 1 minute.
      function hasValidSeconds(session) {
        let minSeconds = session.durationMin == 1 ? 1 : session.durationMin * 60 - 30;
        return session.get('durationSec', null) == null
          || (session.kind == 'cardio'
            && isIntegerBetween(session.durationSec, minSeconds, session.durationMin * 60 + 29));
      }

      function hasValidStart(session) {
        return isPastInstant(session.startedAt)
          && session.get('hasStartTime', true) is bool
          && isUtcOffset(session.utcOffsetMin)
          && isDate(session.localDate)
          && parseDate(session.localDate)
            == (session.startedAt + duration.value(session.utcOffsetMin, 'm')).date();
      }

      function isValidSession(session) {
        return hasFields([
            'athleteId', 'kind', 'judoType', 'gymFocus', 'cardioMode', 'distanceKm', 'startedAt',
            'localDate', 'utcOffsetMin', 'durationMin', 'rpe', 'load', 'notes'
          ], [
            'sport', 'extraTypes', 'rounds', 'durationSec', 'hasStartTime', 'isRpeEstimated',
            'importId'
          ])
          && hasValidChoices(session)
          && hasValidDistance(session)
          && hasValidStart(session)
          && isIntegerBetween(session.durationMin, 1, 600)
          && hasValidSeconds(session)
          && isIntegerBetween(session.rpe, 1, 10)
          && session.get('isRpeEstimated', false) is bool
          && session.load == session.durationMin * session.rpe
          && isText(session.notes, 2000);
      }

      // The trigger skips imported sessions, so their commit must ask for a rebuild.
      function requestsRebuild() {
        return getAfter(getPath('rebuildRequests', request.auth.uid)).data.updatedAt == request.time;
      }

      // An edit clears importId, so a repeated upload cannot overwrite one.
      function isValidImportId(importId) {
        return importId == null || (resource == null && isRecordId(importId) && requestsRebuild());
      }

      allow get: if isMissing();
      allow read: if canReadRecord();
      allow create, update: if canSaveRecord()
        && isValidSession(request.resource.data)
        && isValidImportId(request.resource.data.get('importId', null))
        && isWritableId('sessions', sessionId);
      allow delete: if canDeleteRecord('sessions', sessionId)
        && (resource == null || resource.data.get('importId', null) == null || requestsRebuild());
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
        return hasFields([
            'athleteId', 'bodyPart', 'side', 'severity', 'status', 'onsetDate', 'expectedReturn',
            'healedDate', 'notes'
          ], ['availability'])
          && hasValidSite(injury)
          && injury.severity in ['minor', 'moderate', 'severe']
          && injury.status in ['active', 'recovering', 'healed']
          && injury.get('availability', null) in [null, 'full', 'modified', 'off']
          && isPastDate(injury.onsetDate)
          && (injury.expectedReturn == null
            || (isDate(injury.expectedReturn) && injury.expectedReturn >= injury.onsetDate))
          && (injury.status == 'healed'
            ? isPastDate(injury.healedDate) && injury.healedDate >= injury.onsetDate
            : injury.healedDate == null)
          && isText(injury.notes, 2000);
      }

      allow get: if isMissing();
      allow read: if canReadRecord();
      allow create, update: if canSaveRecord()
        && isValidInjury(request.resource.data)
        && isWritableId('injuries', injuryId);
      allow delete: if canDeleteRecord('injuries', injuryId);
    }

    match /competitions/{competitionId} {
      function isAwaitingResult(competition) {
        return isDate(competition.date)
          && competition.placing == null
          && competition.wins == null
          && competition.losses == null;
      }

      function hasValidResult(competition) {
        return isPastDate(competition.date)
          && competition.placing in ['1', '2', '3', '5', '7', 'dnp']
          && (competition.wins == null || isIntegerBetween(competition.wins, 0, 30))
          && (competition.losses == null || isIntegerBetween(competition.losses, 0, 30));
      }

      function isValidCompetition(competition) {
        return hasFields([
            'athleteId', 'name', 'date', 'level', 'weightClass', 'wins', 'losses', 'placing',
            'notes'
          ], [])
          && (isUnchanged('name') || isSingleLine(competition.name, 100))
          && competition.level in ['club', 'regional', 'national', 'international']
          && (isUnchanged('weightClass')
            || competition.weightClass == ''
            || isSingleLine(competition.weightClass, 20))
          && (isAwaitingResult(competition) || hasValidResult(competition))
          && isText(competition.notes, 2000);
      }

      allow get: if isMissing();
      allow read: if canReadRecord();
      allow create, update: if canSaveRecord()
        && isValidCompetition(request.resource.data)
        && isWritableId('competitions', competitionId);
      allow delete: if canDeleteRecord('competitions', competitionId);
    }

    match /checkIns/{checkInId} {
      function hasValidWeight(checkIn) {
        let weightKg = checkIn.get('weightKg', null);
        return weightKg == null || (weightKg is number && weightKg >= 20 && weightKg <= 250);
      }

      function isValidCheckIn(checkIn) {
        return hasFields([
            'athleteId', 'date', 'sleep', 'energy', 'soreness', 'mood', 'stress'
          ], ['weightKg'])
          && isPastDate(checkIn.date)
          && checkInId == checkIn.athleteId + '_' + checkIn.date
          && isIntegerBetween(checkIn.sleep, 1, 5)
          && isIntegerBetween(checkIn.energy, 1, 5)
          && isIntegerBetween(checkIn.soreness, 1, 5)
          && isIntegerBetween(checkIn.mood, 1, 5)
          && isIntegerBetween(checkIn.stress, 1, 5)
          && hasValidWeight(checkIn);
      }

      allow get: if isMissing() && isOwnCheckInId(checkInId);
      allow read: if canReadRecord();
      allow create, update: if canSaveRecord() && isValidCheckIn(request.resource.data);
      allow delete: if canDeleteRecord('checkIns', checkInId);
    }

    match /deletions/{tombstoneId} {
      function isValidTombstone(tombstone, collections) {
        return hasFields(['athleteId', 'collection', 'recordId'], ['month'])
          && tombstone.collection in collections
          && (!('month' in tombstone) || isDate(tombstone.month + '-01'))
          && isRecordId(tombstone.recordId)
          && (tombstone.collection != 'checkIns' || isOwnCheckInId(tombstone.recordId))
          && tombstoneId == [tombstone.athleteId, tombstone.collection, tombstone.recordId].join('_')
          && !existsAfter(getPath(tombstone.collection, tombstone.recordId));
      }

      allow get: if isMissing() && tombstoneId[0:request.auth.uid.size() + 1] == request.auth.uid + '_';
      allow read: if isCaller(resource.data.athleteId);
      allow create, update: if canSaveRecord()
        && isValidTombstone(request.resource.data, ['sessions', 'injuries', 'competitions', 'checkIns']);

      // A coach reads and writes the tombstone of a withdrawn note.
      allow get: if tombstoneId.matches('.+_coachNotes_.+')
        && isCoachOf(tombstoneId.split('_coachNotes_')[0]);
      allow create, update: if isValidTombstone(request.resource.data, ['coachNotes'])
        && isCoachOf(request.resource.data.athleteId)
        && hasRole('isCoach');
    }

    // Only the server deletes a request, once it has rebuilt the athlete.
    match /rebuildRequests/{athleteId} {
      allow create, update: if isAthlete(athleteId)
        && hasFields(['isDue'], [])
        && request.resource.data.isDue is bool;
    }

    // A coach's records

    match /coachNotes/{noteId} {
      function isCurrentAuthor(note) {
        return isCaller(note.coachId) && isCoachOf(note.athleteId);
      }

      function canSaveNote(note) {
        return isCurrentAuthor(note)
          && hasRole('isCoach')
          && hasFields([
            'sessionId', 'athleteId', 'coachId', 'coachName', 'body', 'createdAt'
          ], ['writtenAt'])
          && isWritableId('coachNotes', noteId)
          && isRecordId(note.sessionId)
          && get(getPath('sessions', note.sessionId)).data.athleteId == note.athleteId
          && isRequiredText(note.body, 1000)
          && (isUnchanged('body') ? isUnchanged('writtenAt') : note.writtenAt == request.time);
      }

      function hasServerNameAndTime(note) {
        return note.coachName == get(getPath('users', note.coachId)).data.displayName
          && note.createdAt == request.time;
      }

      allow get: if isMissing();
      allow read: if isCaller(resource.data.athleteId) || isCurrentAuthor(resource.data);
      allow create: if canSaveNote(request.resource.data)
        && hasServerNameAndTime(request.resource.data);
      allow update: if canSaveNote(request.resource.data) && changesOnly(['body', 'writtenAt']);
      allow delete: if isMissing()
        || (isCurrentAuthor(resource.data)
          && writesTombstone(resource.data.athleteId, 'coachNotes', noteId));
    }

    // Written with each new note. The undo of an import reads it, and so conflicts with the note.
    match /noteActivity/{athleteId} {
      allow get: if isCaller(athleteId);
      allow create, update: if isCoachOf(athleteId) && hasRole('isCoach') && hasFields([], []);
    }

    // Accounts

    match /users/{uid} {
      // A cleared target is null.
      function areFocusTargets(value) {
        return value is map
          && value.keys().hasOnly(listGymFocuses())
          && value.values().hasOnly([null, 1, 2, 3, 4, 5, 6, 7]);
      }

      // Each key is a time of 13 digits, an underscore and a record id.
      function areReadNoteKeys(value) {
        return value is list
          && value.size() <= 200
          && value.join('').size() <= 200 * 174
          && value.join('').matches('[A-Za-z0-9_.-]*');
      }

      // Only changed settings are checked, so a value of a later release blocks no other setting.
      function hasValidSettings(user) {
        return (isUnchanged('displayName') || isSingleLine(user.displayName, 60))
          && (isUnchanged('theme') || user.theme in ['navy', 'dark', 'light', 'forest', 'classic'])
          && (user.get('timeZone', null) == null || isText(user.timeZone, 64))
          && (isUnchanged('utcOffsetMin') || isUtcOffset(user.utcOffsetMin))
          && (isUnchanged('focusTargets') || areFocusTargets(user.focusTargets))
          && (isUnchanged('sports')
            || (isDistinctList(user.sports, listSports()) && user.sports.size() > 0))
          && (isUnchanged('units') || user.units in ['metric', 'imperial'])
          && (isUnchanged('grade') || user.grade == '' || isSingleLine(user.grade, 30))
          && (isUnchanged('readNoteKeys') || areReadNoteKeys(user.readNoteKeys))
          && (isUnchanged('dismissedRemovalId') || isRecordId(user.dismissedRemovalId));
      }

      allow get: if isCaller(uid);
      allow update: if isCaller(uid)
        && !isDeleting(resource.data)
        && changesOnly([
          'displayName', 'theme', 'timeZone', 'utcOffsetMin', 'focusTargets', 'sports', 'units',
          'grade', 'readNoteKeys', 'dismissedRemovalId'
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
