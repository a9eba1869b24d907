rules_version = '2';

// Every path without a match is denied. The limits mirror packages/core/src.
service cloud.firestore {
  match /databases/{database}/documents {
    // A deleted user's ID token stays valid for up to an hour, hence the tombstone check.
    function isOwner(uid) {
      return request.auth != null
        && request.auth.uid == uid
        && !exists(/databases/$(database)/documents/deletedAccounts/$(uid));
    }

    function isIntegerBetween(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9_-]{1,128}');
    }

    function isTimestamp(value) {
      return value is int && value >= 0;
    }

    function isDuration(value) {
      return value is int && value >= 0 && value <= 86400;
    }

    function isDate(value) {
      return value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    function isListOf(value, allowedItems) {
      return value is list && value.size() <= allowedItems.size() && value.hasOnly(allowedItems);
    }

    // Rules cannot iterate, so the items are validated as one joined string.
    function isListMatching(value, maxSize, itemPattern) {
      return value is list
        && value.size() <= maxSize
        && (value.size() == 0 || (value.join(',') + ',').matches('(' + itemPattern + ',)+'))
        && value.join('').size() <= value.size() * 128;
    }

    function isSignList(value) {
      return isListOf(value, [
        'bark', 'howl', 'chew', 'scratchDoor', 'pace', 'panic', 'toileting', 'drooling', 'whine', 'pant'
      ]);
    }

    function preservesServerFields(fields) {
      return !request.resource.data.diff(resource == null ? {} : resource.data).affectedKeys().hasAny(fields);
    }

    // The record carries the revision to which this same batch advances the counter.
    function isSyncedWrite(uid, id, allowedFields) {
      let data = request.resource.data;
      let counterPath = /databases/$(database)/documents/users/$(uid)/counters/sync;
      return data.keys().hasOnly(allowedFields.concat(['id', 'revision', 'appliedEditIds']))
        && data.id == id
        && isId(id)
        && isListMatching(data.appliedEditIds, 20, '[A-Za-z0-9]{1,32}')
        && data.revision == getAfter(counterPath).data.revision
        && data.revision == (exists(counterPath) ? get(counterPath).data.revision : 0) + 1;
    }

    function isValidUser(uid, data) {
      return isSyncedWrite(uid, uid, ['authSubject', 'createdAt', 'reminderTime', 'isReminderEnabled', 'activeDogId'])
        && data.authSubject == uid
        && isTimestamp(data.createdAt)
        && data.reminderTime.matches('([01][0-9]|2[0-3]):[0-5][0-9]')
        && data.isReminderEnabled is bool
        && (!('activeDogId' in data) || isId(data.activeDogId));
    }

    function isValidDog(uid, dogId, data) {
      return isSyncedWrite(uid, dogId, [
          'userId', 'name', 'ageBand', 'isRescue', 'adoptedOn', 'symptoms', 'onsetTiming', 'redFlags',
          'baselineCalmSec', 'vetAdviceAcknowledgedAt', 'dismissedGuideIds', 'goalSec', 'goalDate',
          'createdAt', 'deletedAt'
        ])
        && data.userId == uid
        && isText(data.name, 1, 30)
        && data.ageBand in ['puppy', 'adult', 'senior']
        && data.isRescue is bool
        && isSignList(data.symptoms)
        && data.onsetTiming in ['departureCues', 'withinOneMinute', 'later']
        && isListOf(data.redFlags, ['selfInjury', 'refusesFoodOrWater', 'aggression', 'worsening'])
        && isDuration(data.baselineCalmSec)
        && isListMatching(data.vetAdviceAcknowledgedAt, 5000, '[0-9]{1,16}')
        && isTimestamp(data.createdAt)
        && (!('adoptedOn' in data) || isDate(data.adoptedOn))
        && (!('dismissedGuideIds' in data) || isListMatching(data.dismissedGuideIds, 100, '[A-Za-z0-9_-]{1,128}'))
        && (!('goalSec' in data) || isDuration(data.goalSec))
        && (!('goalDate' in data) || isDate(data.goalDate))
        && (!('deletedAt' in data) || isTimestamp(data.deletedAt));
    }

    function isValidSession(uid, sessionId, data) {
      return isSyncedWrite(uid, sessionId, [
          'dogId', 'date', 'startedAt', 'type', 'status', 'plannedSec', 'actualSec', 'reps',
          'predepartureLevel', 'completedCueCount', 'outcome', 'signs', 'firstSignSec', 'note',
          'logSkippedAt', 'clipId', 'monitorLostAt', 'aiSuggestion', 'importedAt', 'deletedAt'
        ])
        && preservesServerFields(['aiSuggestion'])
        && isId(data.dogId)
        && isDate(data.date)
        && isTimestamp(data.startedAt)
        && data.type in ['absence', 'predeparture']
        && data.status in ['planned', 'running', 'completed', 'abandoned']
        && isDuration(data.plannedSec)
        && isDuration(data.actualSec)
        && isIntegerBetween(data.reps, 1, 100)
        && isSignList(data.signs)
        && (!('predepartureLevel' in data) || isIntegerBetween(data.predepartureLevel, 1, 6))
        && (!('completedCueCount' in data) || isIntegerBetween(data.completedCueCount, 0, 600))
        && (!('outcome' in data) || data.outcome in ['calm', 'mild', 'distressed'])
        && (!('firstSignSec' in data) || isDuration(data.firstSignSec))
        && (!('note' in data) || isText(data.note, 0, 500))
        && (!('logSkippedAt' in data) || isTimestamp(data.logSkippedAt))
        && (!('clipId' in data) || isId(data.clipId))
        && (!('monitorLostAt' in data) || isTimestamp(data.monitorLostAt))
        && (!('importedAt' in data) || isTimestamp(data.importedAt))
        && (!('deletedAt' in data) || isTimestamp(data.deletedAt));
    }

    function isDeparture(value) {
      return value.keys().hasOnly(['startSec', 'endSec'])
        && value.startSec is int && value.endSec is int
        && 0 <= value.startSec && value.startSec <= value.endSec && value.endSec <= 86400;
    }

    // Rules cannot iterate, so each of the eight items has its own check.
    function isDepartureList(value) {
      let size = value.size();
      return value is list && size <= 8
        && (size < 1 || isDeparture(value[0])) && (size < 2 || isDeparture(value[1]))
        && (size < 3 || isDeparture(value[2])) && (size < 4 || isDeparture(value[3]))
        && (size < 5 || isDeparture(value[4])) && (size < 6 || isDeparture(value[5]))
        && (size < 7 || isDeparture(value[6])) && (size < 8 || isDeparture(value[7]));
    }

    function isValidClip(uid, clipId, data) {
      return isSyncedWrite(uid, clipId, [
          'sessionId', 'objectKey', 'source', 'durationSec', 'uploadState', 'startOffsetSec', 'departures',
          'reading', 'readingFailedAt', 'deletedAt'
        ])
        && preservesServerFields(['reading', 'readingFailedAt'])
        && isId(data.sessionId)
        && (resource == null || data.sessionId == resource.data.sessionId)
        && data.objectKey == 'users/' + uid + '/clips/' + clipId
        && data.source in ['monitor', 'file']
        && isDuration(data.durationSec)
        && data.uploadState in ['pending', 'uploading', 'done', 'failed']
        && (!('startOffsetSec' in data) || isDuration(data.startOffsetSec))
        && (!('departures' in data) || isDepartureList(data.departures))
        && (!('deletedAt' in data) || isTimestamp(data.deletedAt));
    }

    function isValidCommand(command) {
      return command.keys().hasOnly(['clipId', 'sessionId', 'sessionElapsedSec', 'maxDurationSec', 'issuedAt'])
        && isId(command.clipId)
        && isId(command.sessionId)
        && isDuration(command.sessionElapsedSec)
        && isDuration(command.maxDurationSec)
        && command.issuedAt == request.time;
    }

    // A heartbeat keeps `command`, and a command keeps `lastSeenAt`. Both times are the server's.
    function isValidMonitorLink(uid, linkId, data) {
      let changedFields = data.diff(resource == null ? {} : resource.data).affectedKeys();
      return data.keys().hasOnly(['id', 'userId', 'deviceName', 'lastSeenAt', 'recordingClipId', 'command'])
        && data.id == linkId
        && isId(linkId)
        && data.userId == uid
        && isText(data.deviceName, 1, 30)
        && data.lastSeenAt is timestamp
        && (!('lastSeenAt' in changedFields) || data.lastSeenAt == request.time)
        && (!('recordingClipId' in data) || isId(data.recordingClipId))
        && (!('command' in changedFields) || isValidCommand(data.command));
    }

    function isValidMonitorStill(clipId, data) {
      return data.keys().hasOnly(['jpegBase64', 'capturedAt'])
        && isId(clipId)
        && isText(data.jpegBase64, 1, 100000)
        && data.jpegBase64.matches('[A-Za-z0-9+/]+={0,2}')
        && data.capturedAt == request.time;
    }

    // Synced records allow no delete: deletion is the `deletedAt` field.
    match /users/{uid} {
      allow get: if isOwner(uid);
      allow create, update: if isOwner(uid) && isValidUser(uid, request.resource.data);

      match /counters/sync {
        allow get: if isOwner(uid);
        allow create, update: if isOwner(uid)
          && request.resource.data.keys().hasOnly(['revision'])
          && request.resource.data.revision is int
          && request.resource.data.revision == (resource == null ? 0 : resource.data.revision) + 1;
      }

      match /dogs/{dogId} {
        allow read: if isOwner(uid);
        allow create, update: if isOwner(uid) && isValidDog(uid, dogId, request.resource.data);
      }

      match /sessions/{sessionId} {
        allow read: if isOwner(uid);
        allow create, update: if isOwner(uid) && isValidSession(uid, sessionId, request.resource.data);
      }

      match /clips/{clipId} {
        allow read: if isOwner(uid);
        allow create, update: if isOwner(uid) && isValidClip(uid, clipId, request.resource.data);
      }

      match /monitorLinks/{linkId} {
        allow read, delete: if isOwner(uid);
        allow create, update: if isOwner(uid) && isValidMonitorLink(uid, linkId, request.resource.data);
      }

      match /monitorStills/{clipId} {
        allow get, delete: if isOwner(uid);
        allow create, update: if isOwner(uid) && isValidMonitorStill(clipId, request.resource.data);
      }

      match /coachMessages/{messageId} {
        allow read: if isOwner(uid);
      }

      match /entitlements/current {
        allow get: if isOwner(uid);
      }
    }
  }
}
