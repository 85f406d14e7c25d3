rules_version = '2';

// docs/access-rules.md summarizes these rules. The numeric limits repeat models/limits.js.
// No path has a recursive wildcard, so collection-group queries and unlisted collections are denied.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    // `maxLength` counts code points, as the app's schemas do; size() counts UTF-16 units.
    function isText(value, maxLength) {
      return value is string && (value.size() <= maxLength || value.replace('.', '_').size() <= maxLength);
    }

    function isName(value) {
      return isText(value, 120) && value != '';
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,99}');
    }

    function isInstant(value) {
      return value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9:.]{5,18}Z');
    }

    function isLocalDate(value) {
      return value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    function isLocalTime(value) {
      return value.matches('([01][0-9]|2[0-3]):[0-5][0-9]');
    }

    function isIntegerInRange(value, minimum, maximum) {
      return value is int && value >= minimum && value <= maximum;
    }

    function isNonNegativeInteger(value) {
      return value is int && value >= 0;
    }

    function isList(value, maxLength) {
      return value is list && value.size() <= maxLength;
    }

    // Rules have no loops, so the 200-character limit of a value is checked on the combined length.
    function isFieldValueMap(value) {
      return value is map && value.size() <= 20 && isText(value.values().join(''), value.size() * 200);
    }

    function hasPosition(data) {
      return data.lat is number && data.lat >= -90 && data.lat <= 90
        && data.lng is number && data.lng >= -180 && data.lng <= 180;
    }

    // Reading an absent field is an error, so each field that a validator reads directly is required.
    function hasFormat(data, allowedFieldNames) {
      return data.formatVersion == 1 && data.keys().hasOnly(allowedFieldNames.concat(['formatVersion']));
    }

    match /projects/{projectId} {
      allow read: if isSignedIn();

      match /species/{speciesCode} {
        allow read: if isSignedIn();
      }

      match /stations/{stationId} {
        allow read: if isSignedIn();
      }
    }

    match /users/{userId} {
      function isOwner() {
        return isSignedIn() && request.auth.uid == userId;
      }

      // An ID token stays valid for up to an hour after its account is deleted.
      function isActiveOwner() {
        return isOwner() && !exists(/databases/$(database)/documents/deletedAccounts/$(userId));
      }

      function hasValidSettings(data) {
        return isText(data.displayName, 120) && data.autoSyncExternal is bool;
      }

      function isValidProfile(data) {
        return hasFormat(data, ['id', 'email', 'displayName', 'createdAt', 'autoSyncExternal'])
          && data.id == userId
          && isText(data.email, 320)
          && isInstant(data.createdAt)
          && hasValidSettings(data);
      }

      allow get: if isOwner();
      allow create: if isActiveOwner() && isValidProfile(request.resource.data);
      allow update: if isActiveOwner()
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['displayName', 'autoSyncExternal'])
        && hasValidSettings(request.resource.data);

      match /memberships/{projectId} {
        function isValidMembership(data) {
          return hasFormat(data, ['userId', 'projectId', 'joinedAt', 'downloadedVersion', 'downloadState'])
            && data.userId == userId
            && data.projectId == projectId
            && isId(projectId)
            && isInstant(data.joinedAt)
            && (data.downloadedVersion == null || data.downloadedVersion is int)
            && data.downloadState in ['none', 'downloading', 'ready', 'outdated', 'failed'];
        }

        allow read, delete: if isOwner();
        allow create, update: if isActiveOwner() && isValidMembership(request.resource.data);
      }

      function isProjectScopedRecord(data, documentId) {
        return data.userId == userId
          && isId(data.id)
          && isId(data.projectId)
          && documentId == data.projectId + ':' + data.id
          && isName(data.name)
          && isInstant(data.updatedAt);
      }

      match /routes/{documentId} {
        allow read, delete: if isOwner();
        allow create, update: if isActiveOwner()
          && hasFormat(request.resource.data, ['id', 'projectId', 'userId', 'name', 'updatedAt'])
          && isProjectScopedRecord(request.resource.data, documentId);
      }

      match /stations/{documentId} {
        function isUsed(data) {
          return data.get('usedInSubmitted', false);
        }

        function isValidStation(data) {
          return hasFormat(data, [
              'id', 'projectId', 'userId', 'routeId', 'name', 'order', 'lat', 'lng', 'active',
              'usedInSubmitted', 'edited', 'deleted', 'reorderedAt', 'updatedAt'
            ])
            && isProjectScopedRecord(data, documentId)
            && isId(data.routeId)
            && data.order is int
            && (data.reorderedAt == null || isInstant(data.reorderedAt))
            && hasPosition(data)
            && data.active is bool
            && data.edited is bool
            && data.deleted is bool
            && isUsed(data) is bool;
        }

        // A tombstone can become used afterwards, when a draft that visited the station is submitted.
        function preservesUsedStation(stored, data) {
          return !isUsed(stored) || (isUsed(data) && (stored.deleted || !data.deleted));
        }

        allow read: if isOwner();
        allow create: if isActiveOwner() && isValidStation(request.resource.data);
        allow update: if isActiveOwner()
          && isValidStation(request.resource.data)
          && preservesUsedStation(resource.data, request.resource.data);
        allow delete: if isOwner() && (resource == null || !isUsed(resource.data));
      }

      match /surveys/{surveyId} {
        function getSurveyPath() {
          return /databases/$(database)/documents/users/$(userId)/surveys/$(surveyId);
        }

        function isIdenticalReplay() {
          return request.resource.data == resource.data;
        }

        function isValidSummary(summary) {
          return summary.size() == 5
            && isIntegerInRange(summary.stopCount, 1, 200)
            && isIntegerInRange(summary.skippedStopCount, 0, summary.stopCount)
            && isIntegerInRange(summary.observationCount, 0, 10000)
            && isIntegerInRange(summary.individualCount, 0, summary.observationCount * 999)
            && isIntegerInRange(summary.speciesCount, 0, summary.observationCount);
        }

        function isValidSurvey(data) {
          return hasFormat(data, [
              'id', 'userId', 'projectId', 'routeId', 'routeName', 'date', 'startTime', 'timeZone', 'observers',
              'weather', 'endWeather', 'comment', 'allSpeciesReported', 'completeChecklist', 'effortType',
              'travelDistanceM', 'protocol', 'status', 'lastError', 'submissionId', 'summary', 'createdAt',
              'updatedAt'
            ])
            && data.id == surveyId
            && isId(surveyId)
            && data.userId == userId
            && isId(data.projectId)
            && (data.routeId == null || isId(data.routeId))
            && (data.routeName == null || isName(data.routeName))
            && isLocalDate(data.date)
            && isLocalTime(data.startTime)
            && isText(data.timeZone, 64)
            && isIntegerInRange(data.observers, 1, 99)
            && isFieldValueMap(data.weather)
            && isFieldValueMap(data.endWeather)
            && isText(data.comment, 4000)
            && data.allSpeciesReported in [null, true, false]
            && data.completeChecklist is bool
            && data.effortType in ['stationary', 'traveling', 'incidental']
            && (data.travelDistanceM == null || isIntegerInRange(data.travelDistanceM, 1, 1000000))
            && data.protocol.id == data.projectId
            && data.status == 'synced'
            && data.lastError == null
            && isId(data.submissionId)
            && isValidSummary(data.summary)
            && isInstant(data.createdAt)
            && isInstant(data.updatedAt);
        }

        allow read: if isOwner();
        allow create: if isActiveOwner() && isValidSurvey(request.resource.data);
        allow update: if isActiveOwner() && isIdenticalReplay();

        match /stops/{stopId} {
          function matchesSurvey(data, survey) {
            return data.projectId == survey.projectId
              && data.surveyDate == survey.date
              && isIntegerInRange(data.order, 1, survey.summary.stopCount);
          }

          function isValidStop(data) {
            return hasFormat(data, [
                'id', 'surveyId', 'userId', 'projectId', 'surveyDate', 'order', 'stationId', 'stationName',
                'startedAt', 'endedAt', 'localDate', 'localTime', 'elapsedSeconds', 'effortSeconds', 'lat',
                'lng', 'accuracyM', 'positionSource', 'skipped', 'skipReason', 'stopFieldValues', 'species',
                'observations'
              ])
              && data.id == stopId
              && isId(stopId)
              && data.surveyId == surveyId
              && data.userId == userId
              && (data.stationId == null || isId(data.stationId))
              && (data.stationName == null || isName(data.stationName))
              && isInstant(data.startedAt)
              && isInstant(data.endedAt)
              && isLocalDate(data.localDate)
              && isLocalTime(data.localTime)
              && isNonNegativeInteger(data.elapsedSeconds)
              && isNonNegativeInteger(data.effortSeconds)
              && hasPosition(data)
              && data.accuracyM is number
              && data.positionSource in [null, 'gps', 'station', 'map']
              && data.skipped is bool
              && isText(data.skipReason, 200)
              && isFieldValueMap(data.stopFieldValues)
              && isList(data.species, 1000)
              && isList(data.observations, 1000);
          }

          allow read: if isOwner();
          // Only the batch that creates the survey can create a stop: getAfter() fails on an absent survey.
          allow create: if isActiveOwner()
            && !exists(getSurveyPath())
            && matchesSurvey(request.resource.data, getAfter(getSurveyPath()).data)
            && isValidStop(request.resource.data);
          allow update: if isActiveOwner() && isIdenticalReplay();
        }
      }
    }
  }
}
